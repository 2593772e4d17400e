import type { DateFormatter } from '../../utils/dateFormatter';
import { getInvoiceStatus } from '../billing/invoice';
import { toInvoice } from '../billing/invoiceRow';
import { calculateLineCents } from '../billing/invoiceTotals';
import type { RegionName } from '../chart/chartMark';
import { formatRegionName } from '../chart/regions/regionNames';
import { formatAnswer } from '../forms/answers';
import type { Answers } from '../forms/formResponse';
import type { Question } from '../forms/formTemplate';
import { describeMeasure } from '../measures/measureDescription';
import type { SignedContent } from '../notes/note';
import { getFormatLabel, SECTION_KEYS } from '../notes/noteFormats';
import { parseNoteFields } from '../notes/noteRow';
import { formatSignerName } from '../practice/practice';
import type { ExportLookups } from './exportRepository';
import { toExportRecord, type ExportRecord, type TableName, type TableRow } from './exportTables';

const ALL_SECTION_KEYS = [...new Set(Object.values(SECTION_KEYS).flat())];

export interface CsvContext extends ExportLookups {
    formatter: DateFormatter;
}

type BuildRecords<Name extends TableName> = (
    row: TableRow<Name>,
    context: CsvContext,
) => ExportRecord[];

const buildClientRecords: BuildRecords<'client'> = (row, { clients }) => {
    const { importedLastVisitDate: _importedLastVisitDate, ...record } = toExportRecord(
        'client',
        row,
    );
    return [
        { ...record, archived: row.archived === 1, lastVisit: clients.get(row.id)?.lastVisitDate },
    ];
};

const buildNoteRecords: BuildRecords<'note'> = (row, { enteredInErrorNoteIds }) => {
    const { visitDate, format, sections, ...fields } = parseNoteFields(row);
    const record = {
        clientId: row.clientId,
        visitDate,
        format: getFormatLabel(format),
        status: row.status,
        enteredInError: enteredInErrorNoteIds.has(row.id),
        ...Object.fromEntries(ALL_SECTION_KEYS.map((key) => [key, sections[key]])),
        ...fields,
        signedBy:
            row.signedContent &&
            formatSignerName((JSON.parse(row.signedContent) as SignedContent).signature),
        signedAt: row.signedAt,
        contentHash: row.contentHash,
        id: row.id,
    };
    return [record];
};

const buildChartMarkRecords: BuildRecords<'chartMark'> = (row) => [
    { ...row, region: row.region && formatRegionName(JSON.parse(row.region) as RegionName) },
];

const buildAnswerRecords: BuildRecords<'formResponse'> = (row, { formatter }) => {
    const { questions, answers, ...response } = toExportRecord('formResponse', row);
    return (questions as Question[]).map((question) => ({
        title: row.title,
        question: question.text,
        answer: formatAnswer(question, answers as Answers, formatter),
        ...response,
        questionId: question.id,
    }));
};

const buildMeasureRecords: BuildRecords<'measure'> = (row, { enteredInErrorNoteIds }) => {
    const { title, score, rows } = describeMeasure({ ...row, data: JSON.parse(row.data) });
    return rows.map(({ label, value, detail }) => ({
        clientId: row.clientId,
        date: row.takenDate,
        measure: title,
        item: label,
        value,
        detail,
        score: row.score,
        scoreDetail: score?.detail,
        enteredInError: row.noteId !== null && enteredInErrorNoteIds.has(row.noteId),
        id: row.id,
        noteId: row.noteId,
    }));
};

/** The invoice's totals are on its first line only, so that each column can be summed. */
const buildInvoiceLineRecords: BuildRecords<'invoice'> = (row) => {
    const invoice = toInvoice(row);
    return invoice.lines.map((line, lineIndex) => ({
        clientId: row.clientId,
        number: row.number,
        kind: row.kind,
        status: getInvoiceStatus(invoice),
        issueDate: row.issueDate,
        ...line,
        lineAmountCents: calculateLineCents(line),
        invoiceTaxCents: lineIndex === 0 ? row.taxCents : null,
        invoiceTotalCents: lineIndex === 0 ? row.totalCents : null,
        invoicePaidCents: lineIndex === 0 ? row.paidCents : null,
        currency: row.currencyCode,
        paymentDate: row.paymentDate,
        paymentMethod: row.paymentMethod,
        invoiceDiagnoses: invoice.icd10,
        placeOfService: row.placeOfService,
        memo: row.memo,
        id: row.id,
    }));
};

const RECORD_BUILDERS: { [Name in TableName]?: BuildRecords<Name> } = {
    client: buildClientRecords,
    note: buildNoteRecords,
    chartMark: buildChartMarkRecords,
    formResponse: buildAnswerRecords,
    measure: buildMeasureRecords,
    invoice: buildInvoiceLineRecords,
};

/** Flattens a table row into CSV records. All records of one table have the same keys. */
export function buildCsvRecords<Name extends TableName>(
    tableName: Name,
    row: TableRow<Name>,
    context: CsvContext,
): ExportRecord[] {
    const records = RECORD_BUILDERS[tableName]?.(row, context) ?? [toExportRecord(tableName, row)];
    return records.map((record) =>
        'clientId' in record
            ? { client: context.clients.get(String(record.clientId))?.name, ...record }
            : record,
    );
}
