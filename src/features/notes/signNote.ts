import dayjs from 'dayjs';

import { runInTransaction, type DataContext } from '../../database/dataContext';
import { i18n } from '../../i18n/i18n';
import { UserFacingError } from '../../utils/UserFacingError';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import { getPractice } from '../practice/practiceRepository';
import { markAppointmentDone } from '../schedule/appointmentRepository';
import { isNoteEmpty, type NoteRecord, type SignedContent } from './note';
import { getNoteRecord } from './noteRecordRepository';

async function buildSignedContent(context: DataContext, note: NoteRecord): Promise<SignedContent> {
    const { practitionerName, credentials } = await getPractice(context);
    const currentTime = dayjs(context.services.clock.getCurrentDate());
    return {
        version: 1,
        noteId: note.id,
        content: note.content,
        signature: {
            practitionerName,
            credentials,
            signedAt: currentTime.toISOString(),
            utcOffsetMinutes: currentTime.utcOffset(),
        },
    };
}

/** Signs the stored draft. A second call for the same note changes nothing. */
export function signNote(context: DataContext, noteId: string): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        const note = await getNoteRecord(transactionContext, noteId);
        if (note.signature !== null) {
            return;
        }
        if (isNoteEmpty(note.content, note.content.chart.marks, note.content.measures)) {
            throw new UserFacingError(i18n.t('notes:signing.emptyNote'));
        }

        const snapshot = await buildSignedContent(transactionContext, note);
        const { signedAt } = snapshot.signature;
        const signedContent = JSON.stringify(snapshot);
        const contentHash = await context.services.cryptography.hashText(signedContent);
        await transactionContext.database
            .updateTable('note')
            .set({ status: 'signed', signedAt, signedContent, contentHash, updatedAt: signedAt })
            .where('id', '=', noteId)
            .execute();
        if (note.appointmentId !== null) {
            await markAppointmentDone(transactionContext, note.appointmentId);
        }
        await recordAuditEvent(transactionContext, {
            type: 'noteSigned',
            clientId: note.clientId,
            recordId: noteId,
        });
    });
}
