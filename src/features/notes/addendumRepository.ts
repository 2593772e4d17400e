import dayjs from 'dayjs';

import { runInTransaction, type DataContext } from '../../database/dataContext';
import { i18n } from '../../i18n/i18n';
import { UserFacingError } from '../../utils/UserFacingError';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import { formatSignerName } from '../practice/practice';
import { getPractice } from '../practice/practiceRepository';
import type { Addendum } from './note';

export type NewAddendum = Pick<Addendum, 'noteId' | 'kind' | 'text'>;

export function findAddendumError({ kind, text }: NewAddendum): string | undefined {
    return text.trim() === '' ? i18n.t(`notes:addendum.${kind}.textRequired`) : undefined;
}

/** Rejects unless `noteId` refers to a signed note. */
export async function addAddendum(
    context: DataContext,
    { noteId, kind, text }: NewAddendum,
): Promise<Addendum> {
    const errorMessage = findAddendumError({ noteId, kind, text });
    if (errorMessage !== undefined) {
        throw new UserFacingError(errorMessage);
    }
    return runInTransaction(context, async (transactionContext) => {
        const { database, services } = transactionContext;
        const { clientId } = await database
            .selectFrom('note')
            .select('clientId')
            .where('id', '=', noteId)
            .where('status', '=', 'signed')
            .executeTakeFirstOrThrow(() => new Error(`No signed note has noteId ${noteId}.`));
        const currentTime = dayjs(services.clock.getCurrentDate());
        const addendum: Addendum = {
            id: services.cryptography.createUuid(),
            noteId,
            clientId,
            kind,
            text: text.trim(),
            authorName: formatSignerName(await getPractice(transactionContext)),
            createdAt: currentTime.toISOString(),
            utcOffsetMinutes: currentTime.utcOffset(),
        };
        await database.insertInto('addendum').values(addendum).execute();
        await recordAuditEvent(transactionContext, {
            type: 'addendumAdded',
            clientId,
            recordId: noteId,
        });
        return addendum;
    });
}

export function listAddenda({ database }: DataContext, noteIds: string[]): Promise<Addendum[]> {
    return (
        database
            .selectFrom('addendum')
            .selectAll()
            .where('noteId', 'in', noteIds)
            // Insertion order, which a change of the device clock cannot affect.
            .orderBy(database.dynamic.ref('rowid'))
            .execute()
    );
}
