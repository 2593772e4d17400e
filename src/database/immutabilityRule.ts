/** Declares which rows of a table are locked. Conditions are SQL trigger expressions. */
export interface ImmutabilityRule {
    tableName: string;
    /** May refer to NEW. */
    rejectInsertWhen?: string;
    /** May refer to OLD and NEW. */
    rejectUpdateWhen?: string;
    /** May refer to OLD. */
    rejectDeleteWhen?: string;
}

/** False only while the deletion of the row's client cascades. */
export const CLIENT_EXISTS = 'EXISTS (SELECT 1 FROM client WHERE id = OLD.client_id)';

function buildSignedNoteCondition(rowAlias: 'OLD' | 'NEW'): string {
    return `EXISTS (SELECT 1 FROM note WHERE id = ${rowAlias}.note_id AND status = 'signed')`;
}

/** Locks the rows of `tableName` whose `note_id` refers to a signed note. */
export function buildSignedNoteChildRule(tableName: string): ImmutabilityRule {
    return {
        tableName,
        rejectInsertWhen: buildSignedNoteCondition('NEW'),
        rejectUpdateWhen: `${buildSignedNoteCondition('OLD')} OR ${buildSignedNoteCondition('NEW')}`,
        rejectDeleteWhen: `${buildSignedNoteCondition('OLD')} AND ${CLIENT_EXISTS}`,
    };
}
