import type { Generated } from 'kysely';

import type { CalendarDate, Timestamp } from '../../utils/dates';
import type { SqlBoolean } from '../columnTypes';
import type { ImmutabilityRule } from '../immutabilityRule';

export const PROFESSIONS = ['massage', 'physio', 'chiro', 'acupuncture'] as const;
export type Profession = (typeof PROFESSIONS)[number];

export const NOTE_FORMATS = ['SOAP', 'SOAP_GOALS', 'DAP', 'CARE', 'NARRATIVE'] as const;
export type NoteFormat = (typeof NOTE_FORMATS)[number];

export type AuditEventType =
    | 'noteSigned'
    | 'addendumAdded'
    | 'formSigned'
    | 'formReviewed'
    | 'consentWithdrawn'
    | 'invoiceIssued'
    | 'invoiceVoided'
    | 'paymentChanged'
    | 'appointmentBooked'
    | 'appointmentChanged'
    | 'appointmentDeleted'
    | 'documentPrinted'
    | 'documentShared'
    | 'attachmentShared'
    | 'captionChanged'
    | 'attachmentDeleted'
    | 'measureCorrected'
    | 'measureDeleted'
    | 'dataExported'
    | 'clientsImported'
    | 'clientDeleted'
    | 'backupCreated'
    | 'backupRestored'
    | 'backupPasswordChanged'
    | 'passcodeChanged'
    | 'lockoutStarted';

export interface PracticeTable {
    id: string;
    name: string;
    practitionerName: string;
    credentials: string;
    profession: Profession;
    defaultFormat: NoteFormat;
    letterheadText: string;
    logoFileId: string | null;
    npi: string | null;
    taxId: string | null;
}

export interface ClientTable {
    id: string;
    firstName: string;
    lastName: string;
    /** The full name after `normalizeSearchText`, for sorting, filtering and duplicate checks. */
    normalizedName: string;
    dob: CalendarDate | null;
    phone: string | null;
    phoneDigits: string | null;
    email: string | null;
    address: string | null;
    emergencyContact: string | null;
    insuranceMemberId: string | null;
    alert: string | null;
    rebookDays: number | null;
    importedLastVisitDate: CalendarDate | null;
    archived: SqlBoolean;
    createdAt: Timestamp;
    updatedAt: Timestamp;
}

export interface StoredFileTable {
    id: string;
    /** Null for files that belong to the practice. */
    clientId: string | null;
    keyHex: string;
    mimeType: string;
    /** Plaintext size. */
    byteCount: number;
}

export interface AuditEventTable {
    id: Generated<number>;
    type: AuditEventType;
    /** Not a foreign key: an event outlives its client. */
    clientId: string | null;
    recordId: string | null;
    occurredAt: Timestamp;
}

export interface CoreTables {
    practice: PracticeTable;
    client: ClientTable;
    storedFile: StoredFileTable;
    auditEvent: AuditEventTable;
}

export const CORE_IMMUTABILITY_RULES: ImmutabilityRule[] = [
    { tableName: 'stored_file', rejectUpdateWhen: 'TRUE' },
    { tableName: 'audit_event', rejectUpdateWhen: 'TRUE', rejectDeleteWhen: 'TRUE' },
];
