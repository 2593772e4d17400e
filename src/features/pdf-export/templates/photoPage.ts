import { i18n } from '../../../i18n/i18n';
import type { ImageAttachment } from '../../attachments/attachment';
import type { DocumentContext } from '../documentContext';
import { getHeadline, renderHeadline } from './headline';
import { renderCompactLetterhead } from './letterhead';
import { renderTemplate } from './renderTemplate';

export interface PrintedPhoto extends ImageAttachment {
    imageUri: string;
}

// Whitespace between the figures would wrap the second one of each row.
const TEMPLATE = `
<article>
    {{{letterheadHtml}}}{{{headlineHtml}}}
    {{#photos}}<figure class="photo {{kind}}">
        <img src="{{imageUri}}" alt="">
        <figcaption>
            <p class="text"><strong>{{caption}}</strong></p>
            <p class="caption">{{kindLabel}} · {{time}}</p>
        </figcaption>
    </figure>{{/photos}}
</article>`;

export function renderPhotoPage(
    { formatter, letterhead }: DocumentContext,
    photos: readonly PrintedPhoto[],
): string {
    return renderTemplate(TEMPLATE, {
        letterheadHtml: renderCompactLetterhead(letterhead),
        headlineHtml: renderHeadline(getHeadline('photos')),
        photos: photos.map((photo) => ({
            ...photo,
            kindLabel: i18n.t(`attachments:kinds.${photo.kind}`),
            time: formatter.formatDateTime(photo.createdAt),
        })),
    });
}
