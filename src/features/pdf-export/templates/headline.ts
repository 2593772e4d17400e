import type { documents } from '../../../i18n/en/documents';
import type { RecordRequest } from '../documentRequest';
import { getLabels, renderTemplate } from './renderTemplate';

type HeadlineKey = keyof typeof documents.headlines;

interface Headline {
    text: string;
    /** Follows `text`, in the italic serif. */
    emphasis?: string;
}

const TEMPLATE = `
<div class="headline row">
    <h1>{{text}} <em>{{emphasis}}</em></h1><p class="secondary nowrap">{{detail}}</p>
</div>`;

export function getHeadline(key: HeadlineKey): Required<Headline> {
    return getLabels().headlines[key];
}

export function getHeadlineText(key: HeadlineKey): string {
    const { text, emphasis } = getHeadline(key);
    return `${text} ${emphasis}`;
}

export function getRecordHeadlineKey({ layout, range }: RecordRequest): HeadlineKey {
    if (layout === 'clean') {
        return 'cleanRecord';
    }
    return range === undefined ? 'fullRecord' : 'dateRange';
}

export function renderHeadline(headline: Headline, detail = ''): string {
    return renderTemplate(TEMPLATE, { ...headline, detail });
}
