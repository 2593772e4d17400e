import { i18n } from '../../../i18n/i18n';
import type { DateFormatter } from '../../../utils/dateFormatter';
import {
    calculateBalanceCents,
    formatDiagnosisPointers,
    type Invoice,
} from '../../billing/invoice';
import { calculateLineCents, formatTaxLabel } from '../../billing/invoiceTotals';
import { formatMoney } from '../../billing/money';
import { renderTemplate } from './renderTemplate';

interface TotalRow {
    label: string;
    cents: number;
    isEmphasized?: boolean;
}

const LINES_TEMPLATE = `
<table class="lines">
    <thead><tr>
        <th>{{labels.note.serviceDate}}</th>
        <th class="description">{{labels.invoice.description}}</th>
        {{#hasCodes}}<th>{{labels.invoice.cpt}}</th>{{/hasCodes}}
        {{#hasModifiers}}<th>{{labels.invoice.modifiers}}</th>{{/hasModifiers}}
        {{#hasPointers}}<th>{{labels.invoice.pointers}}</th>{{/hasPointers}}
        <th class="numeric">{{labels.invoice.units}}</th>
        <th class="numeric">{{labels.invoice.fee}}</th>
        <th class="numeric">{{labels.invoice.amount}}</th>
    </tr></thead>
    {{#lines}}
    <tr>
        <td class="nowrap">{{date}}</td>
        <td><bdi>{{description}}</bdi></td>
        {{#hasCodes}}<td class="nowrap"><strong>{{cpt}}</strong></td>{{/hasCodes}}
        {{#hasModifiers}}<td class="nowrap">{{modifiers}}</td>{{/hasModifiers}}
        {{#hasPointers}}<td class="nowrap">{{pointers}}</td>{{/hasPointers}}
        <td class="numeric">{{units}}</td>
        <td class="numeric">{{fee}}</td>
        <td class="numeric"><strong>{{amount}}</strong></td>
    </tr>
    {{/lines}}
</table>`;

const TOTALS_TEMPLATE = `
<div class="totals">
    {{#rows}}
    <p class="row {{#isEmphasized}}emphasized{{/isEmphasized}}">
        <span>{{label}}</span> <span class="numeric">{{amount}}</span>
    </p>
    {{/rows}}
</div>`;

/** Omits each code column that no line uses. */
export function renderInvoiceLines(invoice: Invoice, formatter: DateFormatter): string {
    const { lines, icd10, currencyCode } = invoice;
    return renderTemplate(LINES_TEMPLATE, {
        hasCodes: lines.some((line) => line.cpt !== null),
        hasModifiers: lines.some((line) => line.modifiers.length > 0),
        hasPointers: lines.some((line) => line.diagnosisCodes.length > 0),
        lines: lines.map((line) => ({
            ...line,
            date: formatter.formatDate(line.serviceDate),
            modifiers: line.modifiers.join(' '),
            pointers: formatDiagnosisPointers(line, icd10),
            fee: formatMoney(line.feeCents, currencyCode),
            amount: formatMoney(calculateLineCents(line), currencyCode),
        })),
    });
}

function listChargeRows(invoice: Invoice): TotalRow[] {
    const { currencyCode, subtotalCents, taxCents, totalCents, snapshot } = invoice;
    const totalLabel = i18n.t('documents:invoice.total', { currencyCode });
    const totalRow = { label: totalLabel, cents: totalCents, isEmphasized: true };
    if (snapshot.tax === null) {
        return [totalRow];
    }
    const taxLabel = formatTaxLabel(snapshot.tax);
    if (snapshot.tax.isIncluded) {
        const label = i18n.t('documents:invoice.includedTax', { taxLabel });
        return [totalRow, { label, cents: taxCents }];
    }
    return [
        { label: i18n.t('documents:invoice.subtotal'), cents: subtotalCents },
        { label: taxLabel, cents: taxCents },
        totalRow,
    ];
}

export function renderInvoiceTotals(invoice: Invoice): string {
    const rows: TotalRow[] = [
        ...listChargeRows(invoice),
        { label: i18n.t('documents:invoice.paid'), cents: invoice.payment?.amountCents ?? 0 },
        { label: i18n.t('documents:invoice.balance'), cents: calculateBalanceCents(invoice) },
    ];
    return renderTemplate(TOTALS_TEMPLATE, {
        rows: rows.map((row) => ({ ...row, amount: formatMoney(row.cents, invoice.currencyCode) })),
    });
}
