import type { DataContext } from '../../src/database/dataContext';
import { sql } from '../../src/database/kysely';
import {
    importPickedImages,
    importPickedPdf,
    type ImportResult,
} from '../../src/features/attachments/importAttachments';
import { restoreBackup } from '../../src/features/backup/restoreBackup';
import { deleteClient } from '../../src/features/client-deletion/deleteClient';
import { importClients } from '../../src/features/client-import/importClients';
import { getDefaultImportOptions } from '../../src/features/client-import/importPlan';
import { readCsvFile } from '../../src/features/client-import/readImportFile';
import { signResponses } from '../../src/features/forms/signResponses';
import { createNoteEditor } from '../../src/features/notes/editor/noteEditor';
import { loadNote, type LoadedDraft } from '../../src/features/notes/loadNote';
import { openDataContext } from '../../src/features/startup/openDataContext';
import type { Services } from '../../src/services/services';
import { createTestServices } from '../createTestServices';
import { createTestAppointment } from '../factories/appointments';
import { TEST_PDF_BYTES, writePickedFile } from '../factories/attachments';
import {
    createBackupBytes,
    createBackupContext,
    openBackupBytes,
    readAllRecords,
} from '../factories/backups';
import { buildSymbolMark } from '../factories/chart';
import { createCompleteRecord } from '../factories/completeRecord';
import { createDraftResponse, TEST_ANSWERS, TEST_SIGNATURE } from '../factories/forms';
import { createTestInvoice } from '../factories/invoices';
import { createDraftNote } from '../factories/notes';
import { ignoreProgress } from '../ignoreProgress';
import { interceptIo } from '../interceptIo';

const RECORD_TEXT = 'quillfeather';
const MARKS = [buildSymbolMark('back', 'left-upper-trapezius')];
const CSV_BYTES = new TextEncoder().encode('Name\nTom Reyes\nCher');

/** Faults are injected into `context`. `setupContext` is for arranging the operation's input. */
type Operation = (context: DataContext, setupContext: DataContext) => Promise<unknown>;

/** A closed installation whose backup is older than its records. */
async function createInstallation() {
    const context = await createBackupContext();
    const { services } = context;
    const backupBytes = await createBackupBytes(context);
    const { clientId } = await createCompleteRecord(context, RECORD_TEXT);
    await createTestAppointment(context, clientId);
    const { id: noteId } = await createDraftNote(context, clientId);
    const { id: responseId } = await createDraftResponse(context, clientId);
    await context.database.destroy();
    const initialFiles = new Map(services.files);

    async function resetStorage() {
        services.files.clear();
        initialFiles.forEach((bytes, uri) => services.files.set(uri, bytes));
        await services.secretStore.setSecret(
            'dataDirectory',
            JSON.stringify(context.dataDirectory),
        );
    }
    return { services, backupBytes, clientId, noteId, responseId, resetStorage };
}

let installation: Awaited<ReturnType<typeof createInstallation>>;

beforeAll(async () => {
    installation = await createInstallation();
});

/** Launches the installation and reads everything that it stores. */
async function readState(services = installation.services) {
    const context = await openDataContext(services);
    const { rows } = await readAllRecords(context);
    const { rows: violations } = await sql`
        SELECT * FROM pragma_integrity_check WHERE integrity_check <> 'ok'
        UNION ALL SELECT "table" FROM pragma_foreign_key_check
    `.execute(context.database);
    const schema = await sql`SELECT name FROM sqlite_master`.execute(context.database);
    await context.database.destroy();
    expect(violations).toEqual([]);
    return JSON.stringify({
        rows,
        schema: schema.rows,
        fileUris: [...services.files.keys()]
            .map((uri) => uri.replace(context.dataDirectory.name, ''))
            .sort(),
        hasRecordText: [...services.files.values()].some((bytes) =>
            Buffer.from(bytes).includes(RECORD_TEXT.slice(4)),
        ),
    });
}

/** With repeatable ids and keys, every successful run of an operation writes the same rows. */
function createDeterministicServices(services: Services): Services {
    let uuidCount = 0;
    const createUuid = () => `uuid-${(uuidCount += 1)}`;
    const getRandomBytes = (byteCount: number) => new Uint8Array(byteCount);
    return { ...services, cryptography: { ...services.cryptography, createUuid, getRandomBytes } };
}

async function runOperation(operation: Operation, shouldFail = (_callIndex: number) => false) {
    await installation.resetStorage();
    const callNames: string[] = [];
    let isStarted = false;
    const context = await openDataContext(
        interceptIo(createDeterministicServices(installation.services), (callName) => {
            if (isStarted && shouldFail(callNames.push(callName) - 1)) {
                throw new Error(`Injected failure of ${callName}`);
            }
        }),
    );
    isStarted = true;
    const setupContext = { ...context, services: installation.services };
    const [{ status }] = await Promise.allSettled([operation(context, setupContext)]);
    await context.database.destroy();
    return { status, callNames, state: await readState() };
}

async function editDraft(context: DataContext) {
    const draft = (await loadNote(context, installation.noteId)) as LoadedDraft;
    const editor = createNoteEditor(context, draft);
    editor.updateSections({ plan: 'Rest.' });
    editor.setMarks(MARKS);
    return editor;
}

function throwImportError({ errors }: ImportResult) {
    if (errors.length > 0) {
        throw errors[0];
    }
}

const OPERATIONS: Record<string, Operation> = {
    async autosave(context) {
        const editor = await editDraft(context);
        await editor.flushChanges().finally(editor.cancelTimer);
        const { saveStatus, saveError } = editor.store.getState();
        if (saveStatus === 'failed') {
            throw saveError;
        }
    },
    async signing(context) {
        const editor = await editDraft(context);
        await editor.signDraft().finally(editor.cancelTimer);
    },
    'form submission': (context) =>
        signResponses(context, {
            ...TEST_SIGNATURE,
            clientId: installation.clientId,
            answersByResponseId: { [installation.responseId]: TEST_ANSWERS },
        }),
    async 'photo import'(context, setupContext) {
        const target = { clientId: installation.clientId, kind: 'photo' } as const;
        const uri = await writePickedFile(setupContext);
        throwImportError(await importPickedImages(context, target, [uri]));
    },
    async 'PDF import'(context, setupContext) {
        const uri = await writePickedFile(setupContext, TEST_PDF_BYTES);
        const document = { uri, fileName: 'Referral.pdf' };
        throwImportError(await importPickedPdf(context, installation.clientId, document));
    },
    'invoice issue': (context) => createTestInvoice(context, installation.clientId),
    'client deletion': (context) => deleteClient(context, installation.clientId),
    async 'client import'(context, setupContext) {
        const uri = await writePickedFile(setupContext, CSV_BYTES);
        const table = await readCsvFile(context.services.fileStore, uri);
        await importClients(context, table, getDefaultImportOptions(table), ignoreProgress);
    },
    async restore(context, setupContext) {
        const backup = await openBackupBytes(setupContext.services, installation.backupBytes);
        const origin = { screen: 'settings', context } as const;
        await restoreBackup(context.services, backup, origin, ignoreProgress);
    },
};

describe.each([
    ['a failure of', (callIndex: number, faultIndex: number) => callIndex === faultIndex],
    // After a termination no cleanup runs, so every later call fails too.
    ['a termination at', (callIndex: number, faultIndex: number) => callIndex >= faultIndex],
])('after %s each database write and file operation', (_description, shouldFail) => {
    it.each(Object.entries(OPERATIONS))(
        '%s rejects with the old state or resolves with the new one',
        async (_name, operation) => {
            const { state: oldState } = await runOperation(() => Promise.resolve());
            const { state: newState, callNames } = await runOperation(operation);
            expect(newState).not.toBe(oldState);

            const nonAtomicCallNames: string[] = [];
            for (const [faultIndex, callName] of callNames.entries()) {
                // A restore creates the schema with the statements that the migration test covers.
                if (/^\s*CREATE/.test(callName)) {
                    continue;
                }
                const { status, state } = await runOperation(operation, (callIndex) =>
                    shouldFail(callIndex, faultIndex),
                );
                if (state !== (status === 'rejected' ? oldState : newState)) {
                    nonAtomicCallNames.push(callName);
                }
            }

            expect(nonAtomicCallNames).toEqual([]);
        },
    );
});

it('completes the migration at the next launch after a termination at each step', async () => {
    const expectedState = await readState(await createTestServices());

    for (let faultIndex = 0, callCount = Infinity; faultIndex <= callCount; faultIndex += 1) {
        const services = await createTestServices();
        callCount = 0;
        const faultyServices = interceptIo(services, (callName) => {
            if (callCount++ >= faultIndex) {
                throw new Error(`Injected failure of ${callName}`);
            }
        });

        await Promise.allSettled([
            openDataContext(faultyServices).then(({ database }) => database.destroy()),
        ]);

        expect(await readState(services)).toBe(expectedState);
    }
});
