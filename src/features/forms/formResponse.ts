import type {
    ConsentWithdrawalTable,
    FormFlagTable,
    FormResponseTable,
} from '../../database/tables/forms';
import type { Timestamp } from '../../utils/dates';
import type { Question } from './formTemplate';

export interface Answer {
    /** "yes" or "no", "accepted" for a statement, or the selected choices. */
    values: string[];
    /** Typed text, or the details of a yes/no answer. Signing converts a date to a CalendarDate. */
    text: string;
}

/** Keyed by question id. */
export type Answers = Record<string, Answer>;

export interface FormSignature {
    /** A stored SVG image. */
    fileId: string;
    signedAt: Timestamp;
    utcOffsetMinutes: number;
    signerName: string;
    /** Null unless a parent or guardian signed. */
    signerRelationship: string | null;
}

export type FormFlag = FormFlagTable;

export type ConsentWithdrawal = ConsentWithdrawalTable;

export interface FormResponse extends Pick<
    FormResponseTable,
    'id' | 'clientId' | 'templateId' | 'kind' | 'title' | 'createdAt'
> {
    questions: Question[];
    answers: Answers;
    /** Null in a draft. */
    signature: FormSignature | null;
    /** In question order. Empty in a draft. */
    flags: FormFlag[];
    withdrawal: ConsentWithdrawal | null;
}

export interface SignedFormResponse extends FormResponse {
    signature: FormSignature;
}

export function isSignedResponse(response: FormResponse): response is SignedFormResponse {
    return response.signature !== null;
}
