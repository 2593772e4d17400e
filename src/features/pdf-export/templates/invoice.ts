import { i18n } from '../../../i18n/i18n';
import {
    formatPlaceOfService,
    getDiagnosisLetter,
    getInvoiceStatus,
    type Invoice,
} from '../../billing/invoice';
import { formatClientName } from '../../clients/client';
import { formatSignerName } from '../../practice/practice';
import type { DocumentContext } from '../documentContext';
import { renderHeadline } from './headline';
import { renderInvoiceLines, renderInvoiceTotals } from './invoiceAmounts';
import { renderLetterhead } from './letterhead';
import { renderNotice } from './notice';
import { renderTemplate } from './renderTemplate';

const TEMPLATE = `
<article>
    {{{letterheadHtml}}}{{{headlineHtml}}}{{{voidNoticeHtml}}}
    <div class="columns">
        {{#client}}
        <section>
            <h2>{{labels.identity.client}}</h2>
            <h3 class="party">{{clientName}}</h3>
            {{#address}}<p class="text">{{.}}</p>{{/address}}
            {{#phone}}<p>{{.}}</p>{{/phone}}
            {{#birthDate}}
            <p><span class="secondary">{{labels.identity.birthDate}}</span> {{.}}</p>
            {{/birthDate}}
            {{#insuranceMemberId}}
            <p><span class="secondary">{{labels.identity.memberId}}</span> {{.}}</p>
            {{/insuranceMemberId}}
        </section>
        {{/client}}
        {{#practice}}
        <section>
            <h2>{{labels.invoice.provider}}</h2>
            <h3 class="party">{{signerName}}</h3>
            <p>{{name}}</p>
            {{#npi}}<p><span class="secondary">{{labels.identity.npi}}</span> {{.}}</p>{{/npi}}
            {{#taxId}}
            <p><span class="secondary">{{labels.identity.taxId}}</span> {{.}}</p>
            {{/taxId}}
            <p class="text">{{licenceText}}</p>
        </section>
        {{/practice}}
    </div>
    <div class="columns">
        {{#diagnoses.length}}
        <section>
            <h2>{{labels.invoice.diagnoses}}</h2>
            <ul class="chips">
                {{#diagnoses}}<li>{{letter}}. <strong>{{code}}</strong></li>{{/diagnoses}}
            </ul>
        </section>
        {{/diagnoses.length}}
        {{#placeOfService}}
        <section>
            <h2>{{labels.invoice.placeOfService}}</h2>
            <p>{{.}}</p>
        </section>
        {{/placeOfService}}
    </div>
    {{{linesHtml}}}
    <div class="unbroken">
        <div class="columns">
            <div>
                <section>
                    <p class="label">{{labels.invoice.payment}}</p>
                    <p>
                        <strong>{{status}}</strong>{{#payment}} · {{method}} · {{date}}{{/payment}}
                    </p>
                </section>
                {{#memo}}
                <section>
                    <p class="label">{{labels.invoice.memo}}</p><p class="text">{{.}}</p>
                </section>
                {{/memo}}
            </div>
            {{{totalsHtml}}}
        </div>
        <div class="signature-space">
            {{#signatureUri}}<img src="{{.}}" alt="">{{/signatureUri}}
        </div>
        <div class="signature row">
            <strong>{{signerName}}</strong>
            <p class="secondary nowrap">{{labels.invoice.signature}}</p>
        </div>
    </div>
</article>`;

/** Practice and client details come from the invoice's snapshot, never from current settings. */
export function renderInvoice(
    { formatter }: DocumentContext,
    invoice: Invoice,
    { logoUri, signatureUri }: { logoUri: string | null; signatureUri: string | null },
): string {
    const { placeOfService, payment, voidedAt, memo } = invoice;
    const { client, practice } = invoice.snapshot;
    const voidNoticeHtml =
        voidedAt &&
        renderNotice({
            title: i18n.t('billing:statuses.void'),
            text: i18n.t('documents:invoice.voided', { date: formatter.formatDate(voidedAt) }),
        });

    return renderTemplate(TEMPLATE, {
        letterheadHtml: renderLetterhead({ ...practice, logoUri }, { showsProviderNumbers: false }),
        headlineHtml: renderHeadline(
            { text: i18n.t(`billing:kinds.${invoice.kind}`), emphasis: invoice.number },
            i18n.t('documents:invoice.issued', { date: formatter.formatDate(invoice.issueDate) }),
        ),
        voidNoticeHtml,
        client,
        clientName: formatClientName(client),
        birthDate: client.dob && formatter.formatDate(client.dob),
        practice,
        signerName: formatSignerName(practice),
        diagnoses: invoice.icd10.map((code, index) => ({
            code,
            letter: getDiagnosisLetter(index),
        })),
        placeOfService: placeOfService && formatPlaceOfService(placeOfService),
        linesHtml: renderInvoiceLines(invoice, formatter),
        status: i18n.t(`billing:statuses.${getInvoiceStatus(invoice)}`),
        payment: payment && {
            method: i18n.t(`billing:paymentMethods.${payment.method}`),
            date: formatter.formatDate(payment.date),
        },
        memo,
        totalsHtml: renderInvoiceTotals(invoice),
        signatureUri,
    });
}
