import type { InvoiceKind } from '../../database/tables/billing';
import { i18n } from '../../i18n/i18n';
import { parseDiagnosisCode } from './diagnosisCode';
import { parseProcedureCode } from './codes/procedureCode';
import {
    MAX_DIAGNOSIS_COUNT,
    MAX_POINTER_COUNT,
    type InvoiceDraft,
    type VisitLine,
} from './invoice';

export interface LineConstraints {
    kind: InvoiceKind;
    icd10: readonly string[];
}

export function getMinPointerCount({ kind, icd10 }: LineConstraints): number {
    return kind === 'superbill' && icd10.length > 0 ? 1 : 0;
}

/** Returns the message for a line that conflicts with the invoice's `kind` or `icd10`, or null. */
export function findLineError(line: VisitLine, { kind, icd10 }: LineConstraints): string | null {
    if (line.cpt === null && kind === 'superbill') {
        return i18n.t('billing:errors.cptRequired');
    }
    if (line.cpt !== null && parseProcedureCode(line.cpt) !== line.cpt) {
        return i18n.t('billing:errors.cpt');
    }
    const hasValidPointers =
        line.diagnosisCodes.length >= getMinPointerCount({ kind, icd10 }) &&
        line.diagnosisCodes.length <= MAX_POINTER_COUNT &&
        line.diagnosisCodes.every((code) => icd10.includes(code));
    return hasValidPointers ? null : i18n.t('billing:errors.pointers', { max: MAX_POINTER_COUNT });
}

/** Returns the message for the first reason that `draft` cannot be issued, or null. */
export function findDraftError(
    draft: Pick<InvoiceDraft, 'kind' | 'lines' | 'icd10'>,
): string | null {
    if (draft.lines.length === 0) {
        return i18n.t('billing:errors.linesRequired');
    }
    if (draft.icd10.length > MAX_DIAGNOSIS_COUNT) {
        return i18n.t('billing:errors.diagnosisCount', { max: MAX_DIAGNOSIS_COUNT });
    }
    const invalidCode = draft.icd10.find((code) => parseDiagnosisCode(code) !== code);
    if (invalidCode !== undefined) {
        return i18n.t('billing:errors.diagnosisCode', { text: invalidCode });
    }
    return draft.lines.map((line) => findLineError(line, draft)).find(Boolean) ?? null;
}
