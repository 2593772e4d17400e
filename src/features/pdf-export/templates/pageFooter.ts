import { i18n } from '../../../i18n/i18n';
import { renderTemplate } from './renderTemplate';

export interface FooterIdentity {
    clientName: string;
    /** Formatted for display. Null omits it. */
    birthDate: string | null;
}

interface PageFooter extends FooterIdentity {
    footerLabel: string;
    pageNumber: number;
    pageCount: number;
}

const TEMPLATE = `
<article class="page-footer row secondary">
    <p><strong><bdi>{{clientName}}</bdi></strong>{{#birthText}} · {{.}}{{/birthText}}</p>
    <p class="section-title">{{footerLabel}}</p>
    <strong class="nowrap">{{pageText}}</strong>
</article>`;

export function renderPageFooter(footer: PageFooter): string {
    const { birthDate, pageNumber, pageCount } = footer;
    return renderTemplate(TEMPLATE, {
        ...footer,
        birthText: birthDate && i18n.t('documents:footer.birthDate', { date: birthDate }),
        pageText: i18n.t('documents:footer.pageNumber', { pageNumber, pageCount }),
    });
}
