import { updateChartSymbol } from '../src/features/chart/chartSymbolRepository';
import { deleteClient } from '../src/features/client-deletion/deleteClient';
import { updateClient } from '../src/features/clients/clientRepository';
import { saveDraftAnswers } from '../src/features/forms/draftRepository';
import type { FormResponse } from '../src/features/forms/formResponse';
import { discardDraft } from '../src/features/notes/draftRepository';
import type { NoteRecord } from '../src/features/notes/note';
import { getNoteRecord } from '../src/features/notes/noteRecordRepository';
import { signNote } from '../src/features/notes/signNote';
import { updatePractice } from '../src/features/practice/practiceRepository';
import type { SearchGroupName } from '../src/features/search/searchResult';
import type { TestContext } from './createTestContext';
import { createTestAppointment } from './factories/appointments';
import { createTestPdf } from './factories/attachments';
import { createBackupBytes, reopenContext, restoreBytes } from './factories/backups';
import { buildSymbolMark, createChartedDraft } from './factories/chart';
import { createTestClient } from './factories/clients';
import { createSignedResponse, TEST_ANSWERS } from './factories/forms';
import { createTestInvoice } from './factories/invoices';
import { createTestMeasure } from './factories/measures';
import { createTestAddendum } from './factories/notes';

/** A searchable record. An addendum has the `id` of its note. */
interface ModelRecord {
    group: SearchGroupName;
    id: string;
    clientId: string;
    word: string;
    signedNote?: Pick<NoteRecord, 'content' | 'signature'>;
    signedForm?: FormResponse;
}

export interface Model {
    context: TestContext;
    /** Replaced and never mutated, so that `backup` can keep an earlier value. */
    records: readonly ModelRecord[];
    /** Every number that has been issued. A deletion or a restore removes none. */
    invoiceNumbers: string[];
    backup?: { bytes: Uint8Array; records: readonly ModelRecord[] };
}

interface CommandInput {
    word: string;
    /** Selects the command's record or date. */
    selector: number;
}

type Command = (model: Model, input: CommandInput) => Promise<unknown>;

/** The command has no effect while `group` has no record. */
function createRecordCommand(
    group: SearchGroupName,
    runCommand: (model: Model, record: ModelRecord, word: string) => Promise<unknown>,
): Command {
    return async (model, { word, selector }) => {
        const records = model.records.filter((record) => record.group === group);
        const record = records[selector % records.length];
        return record && runCommand(model, record, word);
    };
}

function addRecord(model: Model, record: ModelRecord) {
    model.records = [...model.records, record];
}

function updateRecord(model: Model, target: ModelRecord, changes: Partial<ModelRecord>) {
    model.records = model.records.map((record) =>
        record === target ? { ...record, ...changes } : record,
    );
}

/** Resolves to true if `write` changed a draft, and to false if a signed note rejected it. */
async function expectDraftOnlyWrite({ signedNote }: ModelRecord, write: Promise<unknown>) {
    await (signedNote ? expect(write).rejects.toThrow('immutable') : write);
    return signedNote === undefined;
}

function buildNoteFields(word: string) {
    return { sections: { plan: word }, marks: [buildSymbolMark('back', 'left-upper-trapezius')] };
}

export const COMMANDS = {
    async addClient(model, { word }) {
        const { id } = await createTestClient(model.context, { firstName: word });
        addRecord(model, { group: 'clients', id, clientId: id, word });
    },
    renameClient: createRecordCommand('clients', async (model, client, word) => {
        await updateClient(model.context, client.id, { firstName: word });
        updateRecord(model, client, { word });
    }),
    deleteClient: createRecordCommand('clients', async (model, { id }) => {
        await deleteClient(model.context, id);
        model.records = model.records.filter(({ clientId }) => clientId !== id);
    }),
    bookAppointment: createRecordCommand('clients', ({ context }, { id }) =>
        createTestAppointment(context, id),
    ),
    attachPdf: createRecordCommand('clients', ({ context }, { clientId }) =>
        createTestPdf(context, { clientId }),
    ),
    issueInvoice: createRecordCommand('clients', async (model, { id }) => {
        model.invoiceNumbers.push((await createTestInvoice(model.context, id)).number);
    }),
    addNote: createRecordCommand('clients', async (model, { clientId }, word) => {
        const { id } = await createChartedDraft(model.context, clientId, buildNoteFields(word));
        addRecord(model, { group: 'notes', id, clientId, word });
    }),
    editNote: createRecordCommand('notes', async (model, note, word) => {
        const fields = { ...buildNoteFields(word), id: note.id };
        const write = createChartedDraft(model.context, note.clientId, fields);
        if (await expectDraftOnlyWrite(note, write)) {
            updateRecord(model, note, { word });
        }
    }),
    addMeasure: createRecordCommand('notes', ({ context }, note) => {
        const { id: noteId, clientId } = note;
        return expectDraftOnlyWrite(note, createTestMeasure(context, { clientId, noteId }));
    }),
    discardNote: createRecordCommand('notes', async (model, note) => {
        if (await expectDraftOnlyWrite(note, discardDraft(model.context, note.id))) {
            model.records = model.records.filter((record) => record !== note);
        }
    }),
    signNote: createRecordCommand('notes', async (model, note) => {
        await signNote(model.context, note.id);
        const { content, signature } = await getNoteRecord(model.context, note.id);
        updateRecord(model, note, { signedNote: note.signedNote ?? { content, signature } });
    }),
    addAddendum: createRecordCommand('notes', async (model, { id, clientId, signedNote }, word) => {
        if (signedNote) {
            await createTestAddendum(model.context, id, { text: word });
            addRecord(model, { group: 'addenda', id, clientId, word });
        }
    }),
    signForm: createRecordCommand('clients', async (model, { clientId }, word) => {
        const answers = { ...TEST_ANSWERS, allergy: { values: ['yes'], text: word } };
        const signedForm = await createSignedResponse(model.context, clientId, { answers });
        addRecord(model, { group: 'forms', id: signedForm.id, clientId, word, signedForm });
    }),
    editSignedForm: createRecordCommand('forms', async ({ context }, { id }) => {
        await expect(saveDraftAnswers(context, id, {})).rejects.toThrow('immutable');
    }),
    async changeSettings({ context }, { word }) {
        await updatePractice(context, { practitionerName: word });
        await updateChartSymbol(context, { symbolIndex: 0, name: word, color: '#000000' });
    },
    async setClock({ context }, { selector }) {
        context.services.clock.setCurrentDate(new Date(2026, 11, selector));
    },
    async restartApp(model) {
        model.context = await reopenContext(model.context);
    },
    async createBackup(model) {
        model.backup = { bytes: await createBackupBytes(model.context), records: model.records };
    },
    async restoreBackup(model) {
        if (model.backup) {
            await restoreBytes(model.context, model.backup.bytes);
            model.context = await reopenContext(model.context);
            model.records = model.backup.records;
        }
    },
} satisfies Record<string, Command>;
