import { inspect } from 'node:util';

import { buildTextPdf } from '../../dev/sample-practice/textPdf';
import { DATABASE_FILE_NAME } from '../../src/database/dataDirectory';
import { listAttachments } from '../../src/features/attachments/attachmentRepository';
import { importPickedPdf } from '../../src/features/attachments/importAttachments';
import { shareAttachment } from '../../src/features/attachments/shareAttachment';
import { saveBackupToDirectory } from '../../src/features/backup/saveBackup';
import { deleteClient } from '../../src/features/client-deletion/deleteClient';
import { exportData } from '../../src/features/data-export/exportData';
import { startKioskSession } from '../../src/features/forms/kioskSession';
import { saveDraft } from '../../src/features/notes/draftRepository';
import { signNote } from '../../src/features/notes/signNote';
import { DEFAULT_PREFERENCES } from '../../src/features/preferences/preferences';
import { exportAppointment } from '../../src/features/schedule/calendarExport';
import { reconcileReminders } from '../../src/features/schedule/reminders';
import { searchRecords } from '../../src/features/search/searchRepository';
import { createTestContext, type TestContext } from '../createTestContext';
import { writePickedFile } from '../factories/attachments';
import { createBackupContext, reopenContext } from '../factories/backups';
import { createTestClient } from '../factories/clients';
import { createCompleteRecord } from '../factories/completeRecord';
import { createTestTemplate } from '../factories/forms';
import { createDraftNote } from '../factories/notes';
import { ignoreProgress } from '../ignoreProgress';

const CANARY_TEXT = 'Quillfeather has spondylolisthesis';
/** Matches word endings, because the search index omits a prefix that two words share. */
const CANARY_PATTERN = /feather|listhesis/i;

function containsCanary(bytes: Uint8Array) {
    return CANARY_PATTERN.test(Buffer.from(bytes).toString('latin1'));
}

/** The test database is not encrypted, and its file is written only when it is closed. */
function listCanaryFileNames({ services }: TestContext) {
    return [...services.files]
        .filter(([uri, bytes]) => CANARY_PATTERN.test(uri) || containsCanary(bytes))
        .map(([uri]) => uri.split('/').at(-1));
}

/** Uses every feature that writes outside the database without the user sharing a record. */
async function createCanaryRecord(context: TestContext) {
    const { clientId, appointmentId } = await createCompleteRecord(context, CANARY_TEXT);
    const uri = await writePickedFile(context, buildTextPdf([[{ text: CANARY_TEXT }]]));
    await importPickedPdf(context, clientId, { uri, fileName: `${CANARY_TEXT}.pdf` });
    await startKioskSession(context, clientId, [(await createTestTemplate(context)).id]);
    await exportAppointment(context, appointmentId);
    await reconcileReminders(context, DEFAULT_PREFERENCES);
    await searchRecords(context, CANARY_TEXT);
    await saveBackupToDirectory(context, ignoreProgress);
    return clientId;
}

async function writePlaintextCopies(context: TestContext, clientId: string) {
    await exportData(context, { format: 'json', includesFiles: false }, ignoreProgress);
    await shareAttachment(context, (await listAttachments(context, clientId))[0]!);
}

afterEach(() => jest.restoreAllMocks());

it('writes the canary to no file other than the database', async () => {
    const context = await createBackupContext();
    await createCanaryRecord(context);

    await context.database.destroy();

    expect(listCanaryFileNames(context)).toEqual([DATABASE_FILE_NAME]);
});

it('writes the canary to no backup', async () => {
    const context = await createBackupContext();

    await createCanaryRecord(context);

    const backups = [...context.services.directoryPicker.savedFiles.values()];
    expect(backups.map(containsCanary)).toEqual([false]);
});

it('writes the canary to no notification or calendar event', async () => {
    const context = await createBackupContext();

    await createCanaryRecord(context);

    const { calendarExporter, reminderScheduler } = context.services;
    const outputs = [...reminderScheduler.pendingReminders, ...calendarExporter.events.values()];
    expect(outputs).toHaveLength(2);
    expect(JSON.stringify(outputs)).not.toMatch(CANARY_PATTERN);
});

it('writes the canary to no preference, secret, log or crash report', async () => {
    const context = await createBackupContext();
    const { crashReporter, preferenceStore, secretStore } = context.services;
    const spies = [
        jest.spyOn(preferenceStore, 'setItem'),
        jest.spyOn(secretStore, 'setSecret'),
        jest.spyOn(crashReporter, 'capture'),
        ...(['debug', 'error', 'info', 'log', 'warn'] as const).map((level) =>
            jest.spyOn(console, level),
        ),
    ];

    await deleteClient(context, await createCanaryRecord(context));

    const calls = spies.map((spy) => spy.mock.calls);
    expect(inspect(calls, { depth: null })).not.toMatch(CANARY_PATTERN);
});

it('deletes shared plaintext copies at the next launch', async () => {
    const context = await createBackupContext();
    await writePlaintextCopies(context, await createCanaryRecord(context));
    expect(listCanaryFileNames(context)).toHaveLength(2);

    await reopenContext(context);

    expect(listCanaryFileNames(context)).toEqual([DATABASE_FILE_NAME]);
});

describe('after the client is deleted', () => {
    it('leaves the canary in no database page and no cached file', async () => {
        const context = await createBackupContext();
        const clientId = await createCanaryRecord(context);
        await writePlaintextCopies(context, clientId);

        await deleteClient(context, clientId);

        await context.database.destroy();
        expect(listCanaryFileNames(context)).toEqual([]);
    });

    it('leaves no earlier version of a draft in pages that other clients share', async () => {
        const context = await createTestContext();
        const canaryClient = await createTestClient(context, { lastName: CANARY_TEXT });
        for (let noteIndex = 0; noteIndex < 30; noteIndex += 1) {
            const otherClient = await createTestClient(context, { lastName: `Reyes ${noteIndex}` });
            const { id, lastName } = noteIndex % 3 === 0 ? canaryClient : otherClient;
            const draft = await createDraftNote(context, id);
            for (const repeatCount of [1, 4, 2 * noteIndex]) {
                const sections = { plan: `${lastName} `.repeat(repeatCount + 1) };
                await saveDraft(context, { ...draft, sections });
            }
            await signNote(context, draft.id);
        }

        await deleteClient(context, canaryClient.id);

        await context.database.destroy();
        expect(listCanaryFileNames(context)).toEqual([]);
    });
});
