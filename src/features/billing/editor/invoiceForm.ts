import type { InvoiceKind, PlaceOfService } from '../../../database/tables/billing';
import type { CalendarDate } from '../../../utils/dates';
import {
    MAX_POINTER_COUNT,
    type InvoiceDraft,
    type InvoiceVisit,
    type VisitLine,
} from '../invoice';
import type { PaymentInput } from '../paymentInput';

/** The state of the invoice editor. Each function in this module returns a new state. */
export interface InvoiceForm {
    kind: InvoiceKind;
    /** In chronological order, with distinct dates. */
    visits: InvoiceVisit[];
    /** The lines of the visit that was last removed, for a visit added to an empty invoice. */
    removedLines: VisitLine[];
    icd10: string[];
    placeOfService: PlaceOfService;
    memo: string;
    payment: PaymentInput;
}

export function getDefaultPointers(icd10: readonly string[]): string[] {
    return icd10.slice(0, MAX_POINTER_COUNT);
}

export function findVisit(form: InvoiceForm, date: CalendarDate): InvoiceVisit | undefined {
    return form.visits.find((visit) => visit.date === date);
}

/** Appends the lines of `visit` if the form already has a visit on its date. */
function insertVisit(form: InvoiceForm, { date, lines }: InvoiceVisit): InvoiceForm {
    const visits = [
        ...form.visits.filter((visit) => visit.date < date),
        { date, lines: [...(findVisit(form, date)?.lines ?? []), ...lines] },
        ...form.visits.filter((visit) => visit.date > date),
    ];
    return { ...form, visits };
}

/** The new visit starts with the lines of the latest one. */
export function addVisit(form: InvoiceForm, date: CalendarDate): InvoiceForm {
    const lines = form.visits.at(-1)?.lines ?? form.removedLines;
    return findVisit(form, date) ? form : insertVisit(form, { date, lines });
}

export function removeVisit(form: InvoiceForm, { date, lines }: InvoiceVisit): InvoiceForm {
    const visits = form.visits.filter((visit) => visit.date !== date);
    return { ...form, visits, removedLines: lines };
}

export function moveVisit(form: InvoiceForm, visit: InvoiceVisit, date: CalendarDate): InvoiceForm {
    return insertVisit(removeVisit(form, visit), { ...visit, date });
}

/** Adds `line` to the visit on `date`, and to every visit that has no line yet. */
export function addLine(form: InvoiceForm, date: CalendarDate, line: VisitLine): InvoiceForm {
    const visits = form.visits.map((visit) =>
        visit.date === date || visit.lines.length === 0
            ? { ...visit, lines: [...visit.lines, line] }
            : visit,
    );
    return { ...form, visits };
}

/** A null `newLine` removes the line. */
export function replaceLine(
    form: InvoiceForm,
    { date, lineIndex }: { date: CalendarDate; lineIndex: number },
    newLine: VisitLine | null,
): InvoiceForm {
    const visits = form.visits.map((visit) => ({
        ...visit,
        lines: visit.lines.flatMap((line, index) =>
            visit.date === date && index === lineIndex ? (newLine ?? []) : line,
        ),
    }));
    return { ...form, visits };
}

/** Default pointers follow the new list. Customised ones lose only the removed codes. */
export function setDiagnoses(form: InvoiceForm, icd10: string[]): InvoiceForm {
    const previousDefaults = getDefaultPointers(form.icd10).join();

    function updatePointers(line: VisitLine): VisitLine {
        const remainingCodes = line.diagnosisCodes.filter((code) => icd10.includes(code));
        const isEveryCodeRemoved = line.diagnosisCodes.length > 0 && remainingCodes.length === 0;
        const usesDefaults = line.diagnosisCodes.join() === previousDefaults || isEveryCodeRemoved;
        const diagnosisCodes = usesDefaults ? getDefaultPointers(icd10) : remainingCodes;
        return { ...line, diagnosisCodes };
    }

    return {
        ...form,
        icd10,
        visits: form.visits.map((visit) => ({ ...visit, lines: visit.lines.map(updatePointers) })),
        removedLines: form.removedLines.map(updatePointers),
    };
}

/** Reverts `removeVisit`. The diagnoses may have changed since. */
export function restoreVisit(form: InvoiceForm, visit: InvoiceVisit): InvoiceForm {
    return setDiagnoses(moveVisit(form, visit, visit.date), form.icd10);
}

export function toInvoiceContent(form: InvoiceForm): Omit<InvoiceDraft, 'clientId' | 'payment'> {
    return {
        kind: form.kind,
        lines: form.visits.flatMap(({ date, lines }) =>
            lines.map((line) => ({ ...line, serviceDate: date })),
        ),
        icd10: form.icd10,
        placeOfService: form.kind === 'superbill' ? form.placeOfService : null,
        memo: form.memo.trim(),
    };
}
