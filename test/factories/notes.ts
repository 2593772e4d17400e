import type { DataContext } from '../../src/database/dataContext';
import { addAddendum, type NewAddendum } from '../../src/features/notes/addendumRepository';
import { buildEmptyDraft, saveDraft } from '../../src/features/notes/draftRepository';
import type { NoteDraft } from '../../src/features/notes/note';
import { getNoteRecord } from '../../src/features/notes/noteRecordRepository';
import { signNote } from '../../src/features/notes/signNote';

export async function createDraftNote(
    context: DataContext,
    clientId: string,
    fields: Partial<NoteDraft> = {},
) {
    const draft: NoteDraft = {
        ...(await buildEmptyDraft(context, clientId)),
        format: 'SOAP',
        isFormatLocked: true,
        sections: { subjective: 'Neck ache after desk work.', plan: 'Recheck in two weeks.' },
        ...fields,
    };
    await saveDraft(context, draft);
    return draft;
}

export async function createSignedNote(
    context: DataContext,
    clientId: string,
    fields: Partial<NoteDraft> = {},
) {
    const { id } = await createDraftNote(context, clientId, fields);
    await signNote(context, id);
    return getNoteRecord(context, id);
}

export function createTestAddendum(
    context: DataContext,
    noteId: string,
    fields: Partial<NewAddendum> = {},
) {
    return addAddendum(context, { noteId, kind: 'addition', text: 'Client phoned.', ...fields });
}
