import type { InvoiceSnapshot } from '../../billing/invoice';
import { formatProviderNumbers } from '../../billing/settings/letterhead';
import { formatSignerName } from '../../practice/practice';
import { renderTemplate } from './renderTemplate';

export type Letterhead = InvoiceSnapshot['practice'] & { logoUri: string | null };

const TEMPLATE = `
<header class="letterhead">
    {{#logoUri}}<img src="{{.}}" alt="">{{/logoUri}}
    <div class="practice">
        <strong>{{name}}</strong>
        <p class="secondary">{{signerName}}</p>
        {{#providerNumbers}}<p class="caption">{{.}}</p>{{/providerNumbers}}
    </div>
    <p class="address caption text">{{letterheadText}}</p>
</header>`;

const COMPACT_TEMPLATE = `
<header class="compact-letterhead row">
    <strong>{{name}}</strong><span class="caption">{{signerName}}</span>
</header>`;

export function renderLetterhead(
    letterhead: Letterhead,
    { showsProviderNumbers }: { showsProviderNumbers: boolean },
): string {
    return renderTemplate(TEMPLATE, {
        ...letterhead,
        signerName: formatSignerName(letterhead),
        providerNumbers: showsProviderNumbers && formatProviderNumbers(letterhead),
    });
}

/** For the pages of a record that follow its summary. */
export function renderCompactLetterhead(letterhead: Letterhead): string {
    const signerName = formatSignerName(letterhead);
    return renderTemplate(COMPACT_TEMPLATE, { name: letterhead.name, signerName });
}
