import { toSqlBoolean } from '../../database/columnTypes';
import { runInTransaction, type DataContext } from '../../database/dataContext';
import { IS_ENTERED_IN_ERROR } from '../../database/noteConditions';
import { getTimestamp, getToday } from '../../utils/dates';
import { getPractice } from '../practice/practiceRepository';
import { ACTIVE_STATUSES } from '../schedule/appointment';
import { markAppointmentDone } from '../schedule/appointmentRepository';
import { getDayRange } from '../schedule/scheduleDates';
import type { NoteDraft } from './note';
import { parseNoteFields, serializeNoteFields } from './noteRow';

/** Returns an empty draft for today in the default format, without storing it. */
export async function buildEmptyDraft(context: DataContext, clientId: string): Promise<NoteDraft> {
    const { defaultFormat } = await getPractice(context);
    return {
        id: context.services.cryptography.createUuid(),
        clientId,
        appointmentId: null,
        copiedFromNoteId: null,
        isFormatLocked: false,
        visitDate: getToday(context.services.clock),
        treatmentMinutes: null,
        format: defaultFormat,
        sections: {},
        techniques: [],
        areas: [],
        homeCare: [],
        painBefore: null,
        painAfter: null,
    };
}

/**
 * Finds the appointment on the draft's visit date: `draft.appointmentId` if it is on that date,
 * otherwise the client's earliest attended or booked one that no other note documents.
 */
export function findVisitAppointment(
    { database }: DataContext,
    draft: NoteDraft,
): Promise<{ id: string; durationMin: number } | undefined> {
    const { start, end } = getDayRange(draft.visitDate);
    return database
        .selectFrom('appointment')
        .select(['id', 'durationMin'])
        .where('clientId', '=', draft.clientId)
        .where('status', 'in', ACTIVE_STATUSES)
        .where('start', '>=', start)
        .where('start', '<', end)
        .where(({ exists, not, selectFrom }) =>
            not(
                exists(
                    selectFrom('note')
                        .select('note.id')
                        .whereRef('note.appointmentId', '=', 'appointment.id')
                        .where('note.id', '<>', draft.id)
                        .where(not(IS_ENTERED_IN_ERROR)),
                ),
            ),
        )
        .orderBy((builder) => builder('id', '=', draft.appointmentId), 'desc')
        .orderBy('start')
        .executeTakeFirst();
}

/** Inserts or updates the draft. The database rejects the call if the note is signed. */
export function saveDraft(context: DataContext, draft: NoteDraft): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        const timestamp = getTimestamp(context.services.clock);
        const appointment = await findVisitAppointment(transactionContext, draft);
        const columns = {
            ...serializeNoteFields(draft),
            appointmentId: appointment?.id ?? null,
            copiedFromNoteId: draft.copiedFromNoteId,
            isFormatLocked: toSqlBoolean(draft.isFormatLocked),
            updatedAt: timestamp,
        };
        const { id, clientId } = draft;
        await transactionContext.database
            .insertInto('note')
            .values({ ...columns, id, clientId, status: 'draft', createdAt: timestamp })
            .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
            .execute();
    });
}

/** Resolves to null if the note is signed or does not exist. */
export async function findDraft(context: DataContext, noteId: string): Promise<NoteDraft | null> {
    const row = await context.database
        .selectFrom('note')
        .selectAll()
        .where('id', '=', noteId)
        .where('status', '=', 'draft')
        .executeTakeFirst();
    if (row === undefined) {
        return null;
    }
    return {
        ...parseNoteFields(row),
        id: row.id,
        clientId: row.clientId,
        appointmentId: row.appointmentId,
        copiedFromNoteId: row.copiedFromNoteId,
        isFormatLocked: row.isFormatLocked === 1,
    };
}

/**
 * The database rejects the call if the note is signed. A signed note without an appointment then
 * documents the draft's appointment on the same date, which is therefore marked done.
 */
export function discardDraft(context: DataContext, noteId: string): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        const { database } = transactionContext;
        const documentedAppointment = await database
            .selectFrom('note as draft')
            .innerJoin('appointment', 'appointment.id', 'draft.appointmentId')
            .innerJoin('note', 'note.clientId', 'draft.clientId')
            .select('appointment.id')
            .where('draft.id', '=', noteId)
            .where('appointment.status', '=', 'booked')
            .whereRef('note.visitDate', '=', 'draft.visitDate')
            .where('note.status', '=', 'signed')
            .where('note.appointmentId', 'is', null)
            .where(({ not }) => not(IS_ENTERED_IN_ERROR))
            .executeTakeFirst();
        await database.deleteFrom('note').where('id', '=', noteId).execute();
        if (documentedAppointment !== undefined) {
            await markAppointmentDone(transactionContext, documentedAppointment.id);
        }
    });
}
