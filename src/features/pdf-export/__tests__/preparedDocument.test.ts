import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { createTestClient } from '../../../../test/factories/clients';
import { createSignedNote } from '../../../../test/factories/notes';
import { ignoreProgress } from '../../../../test/ignoreProgress';
import { TaskCancelledError, type ReportProgress } from '../../../utils/task';
import { deleteExpiredOutgoingFiles } from '../../file-storage/temporaryFiles';
import { printDocument, shareDocument } from '../documentOutput';
import type { NoteRequest } from '../documentRequest';
import { deletePreparedDocument, prepareDocument } from '../preparedDocument';

const CIPHERTEXT = Uint8Array.of(1, 2, 3);

let context: TestContext;
let request: NoteRequest;

beforeEach(async () => {
    context = await createTestContext();
    context.services.pdfProtector.protectPdf = async () => CIPHERTEXT;
    const client = await createTestClient(context, { firstName: 'Zoë', lastName: '../O’Neil' });
    const note = await createSignedNote(context, client.id);
    request = { type: 'note', clientId: client.id, noteId: note.id, layout: 'clinical' };
});

function prepareNote(password: string | null = null, onProgress: ReportProgress = ignoreProgress) {
    return prepareDocument(context, { request, password }, onProgress);
}

function listCachedUris() {
    return [...context.services.files.keys()].filter((uri) => uri.startsWith('file:///cache/'));
}

it.each([
    [null, 'Treatment note 2027-01-12 Zoë ONeil.pdf'],
    ['harbour-2027', 'Treatment note 2027-01-12.pdf'],
])('with the password %p, names the file "%s"', async (password, expectedName) => {
    expect((await prepareNote(password)).fileName).toBe(expectedName);
});

it('shares the encrypted bytes of a protected document', async () => {
    await shareDocument(context, await prepareNote('harbour-2027'));

    expect(context.services.shareSheet.sharedFiles).toMatchObject([
        { bytes: CIPHERTEXT, mimeType: 'application/pdf' },
    ]);
});

it('prints the unencrypted bytes of a protected document', async () => {
    await printDocument(context, await prepareNote('harbour-2027'));

    const [printedFile] = context.services.pdfRenderer.printedFiles;
    expect(Buffer.from(printedFile!.bytes).toString('latin1', 0, 5)).toBe('%PDF-');
});

it('leaves no file if encryption fails', async () => {
    context.services.pdfProtector.protectPdf = () => Promise.reject(new Error('Out of memory.'));

    await expect(prepareNote('harbour-2027')).rejects.toThrow('Couldn’t add the password');

    expect(listCachedUris()).toEqual([]);
});

it.each([0.5, 0.9, 1])('leaves no file after a cancellation at progress %p', async (threshold) => {
    const preparation = prepareNote('harbour-2027', async (fraction) => {
        if (fraction >= threshold) {
            throw new TaskCancelledError();
        }
    });

    await expect(preparation).rejects.toThrow(TaskCancelledError);
    expect(listCachedUris()).toEqual([]);
});

it.each([
    ['documentShared', shareDocument],
    ['documentPrinted', printDocument],
])('records a %s audit event', async (type, outputDocument) => {
    await outputDocument(context, await prepareNote());

    const events = await context.database.selectFrom('auditEvent').selectAll().execute();
    const { clientId, noteId } = request;
    expect(events.at(-1)).toMatchObject({ type, clientId, recordId: noteId });
});

it.each([
    [9, 1],
    [10, 0],
])('%i minutes after sharing, the cache holds %i PDFs', async (minuteCount, expectedCount) => {
    const document = await prepareNote();
    await shareDocument(context, document);
    await deletePreparedDocument(context.services, document);

    context.services.clock.advanceTime(minuteCount * 60_000);
    await deleteExpiredOutgoingFiles(context.services);

    expect(listCachedUris().filter((uri) => uri.endsWith('.pdf'))).toHaveLength(expectedCount);
});
