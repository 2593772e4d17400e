import type { CalendarDate, Timestamp } from '../../utils/dates';
import type { JsonText, SqlBoolean } from '../columnTypes';
import { CLIENT_EXISTS, type ImmutabilityRule } from '../immutabilityRule';

/** In the order in which a client fills them in. */
export const FORM_KINDS = ['intake', 'history', 'consent'] as const;
export type FormKind = (typeof FORM_KINDS)[number];

export interface FormTemplateTable {
    id: string;
    /** Identifies a template that ships with the app. Null for the user's own. */
    defaultKey: string | null;
    kind: FormKind;
    title: string;
    /** Selected by default for a client who has not signed it. */
    preselected: SqlBoolean;
    archived: SqlBoolean;
    questions: JsonText;
}

export interface FormResponseTable {
    id: string;
    clientId: string;
    templateId: string;
    kind: FormKind;
    title: string;
    status: 'draft' | 'signed';
    createdAt: Timestamp;
    signedAt: Timestamp | null;
    signedUtcOffsetMinutes: number | null;
    signerName: string | null;
    /** Null unless a parent or guardian signed. */
    signerRelationship: string | null;
    signatureFileId: string | null;
    /** One line per searchable answer. Empty in a draft. */
    searchText: string;
    /** An object from question id to answer. */
    answers: JsonText;
    /** A snapshot of the template's questions. */
    questions: JsonText;
}

/** One row per flagged answer, inserted when the response is signed. */
export interface FormFlagTable {
    id: string;
    responseId: string;
    clientId: string;
    questionId: string;
    reviewedAt: Timestamp | null;
    reviewComment: string | null;
}

export interface ConsentWithdrawalTable {
    id: string;
    responseId: string;
    clientId: string;
    withdrawalDate: CalendarDate;
    comment: string | null;
    createdAt: Timestamp;
}

export interface FormTables {
    formTemplate: FormTemplateTable;
    formResponse: FormResponseTable;
    formFlag: FormFlagTable;
    consentWithdrawal: ConsentWithdrawalTable;
}

export const FORM_IMMUTABILITY_RULES: ImmutabilityRule[] = [
    {
        tableName: 'form_response',
        rejectUpdateWhen: "OLD.status = 'signed'",
        rejectDeleteWhen: `OLD.status = 'signed' AND ${CLIENT_EXISTS}`,
    },
    {
        tableName: 'form_flag',
        rejectUpdateWhen: `OLD.reviewed_at IS NOT NULL
            OR (NEW.response_id, NEW.client_id, NEW.question_id)
            <> (OLD.response_id, OLD.client_id, OLD.question_id)`,
        rejectDeleteWhen: CLIENT_EXISTS,
    },
    { tableName: 'consent_withdrawal', rejectUpdateWhen: 'TRUE', rejectDeleteWhen: CLIENT_EXISTS },
];
