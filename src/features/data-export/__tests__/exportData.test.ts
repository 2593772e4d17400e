import { createHash } from 'node:crypto';

import JSZip from 'jszip';
import { parse } from 'papaparse';

import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { createTestPhoto } from '../../../../test/factories/attachments';
import { createClientContext, createTestClient } from '../../../../test/factories/clients';
import { createSignedResponse } from '../../../../test/factories/forms';
import { createTestInvoice } from '../../../../test/factories/invoices';
import { buildPsfsContent, createTestMeasure } from '../../../../test/factories/measures';
import {
    createDraftNote,
    createSignedNote,
    createTestAddendum,
} from '../../../../test/factories/notes';
import { TaskCancelledError } from '../../../utils/task';
import { getStoredFileUri, readStoredFile } from '../../file-storage/storedFiles';
import { signNote } from '../../notes/signNote';
import { splitCamelCase } from '../csvText';
import { exportData, type ExportOptions } from '../exportData';
import { EXPORT_TABLE_NAMES } from '../exportTables';

async function exportBytes(context: TestContext, options: ExportOptions) {
    const { uri } = await exportData(context, options, async () => undefined);
    return Buffer.from(await context.services.fileStore.readFile(uri));
}

async function exportJson(context: TestContext) {
    return JSON.parse(String(await exportBytes(context, { format: 'json', includesFiles: false })));
}

async function exportCsv(context: TestContext, fileName: string, includesFiles = false) {
    const bytes = await exportBytes(context, { format: 'csv', includesFiles });
    const archive = await JSZip.loadAsync(bytes, { checkCRC32: true });
    const text = await archive.file(fileName)!.async('string');
    const rows = parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
    return { archive, text, rows };
}

it('covers every table of the database', async () => {
    const { database } = await createTestContext();

    const tableNames = (await database.introspection.getTables())
        .map((table) => table.name)
        .filter((name) => !name.startsWith('search_'));

    expect(EXPORT_TABLE_NAMES.map((name) => splitCamelCase(name, '_')).sort()).toEqual(
        tableNames.sort(),
    );
});

it('leaves no file when it is cancelled', async () => {
    const { context } = await createClientContext();

    const result = exportData(context, { format: 'csv', includesFiles: false }, () =>
        Promise.reject(new TaskCancelledError()),
    );

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(await context.services.fileStore.listDirectory('file:///cache')).toEqual([]);
});

describe('JSON', () => {
    it('contains every row of a table that spans several pages', async () => {
        const context = await createTestContext();
        for (let index = 0; index < 251; index += 1) {
            await createTestClient(context);
        }

        expect((await exportJson(context)).clients).toHaveLength(251);
    });

    it('contains signed content that matches its hash', async () => {
        const { context, clientId } = await createClientContext();
        await createSignedNote(context, clientId);

        const [note] = (await exportJson(context)).notes;

        expect(createHash('sha256').update(note.signedContent).digest('hex')).toBe(
            note.contentHash,
        );
    });

    it('contains no file key', async () => {
        const { context, clientId } = await createClientContext();
        await createSignedResponse(context, clientId);

        const [file] = (await exportJson(context)).files;

        expect(Object.keys(file)).toEqual(['id', 'clientId', 'mimeType', 'byteCount', 'path']);
    });
});

describe('CSV', () => {
    it('starts with a byte order mark and readable headers', async () => {
        const { context } = await createClientContext();

        const { text } = await exportCsv(context, 'clients.csv');

        expect(text).toMatch(/^\uFEFFID,First name,Last name,Date of birth,Phone,/);
    });

    it.each([
        '=1+1',
        '+44 7700',
        '-5 degrees\nsecond line',
        '@home',
        '0412345678',
        '123456789012345678',
    ])('keeps %j as text', async (alert) => {
        const { context } = await createClientContext({ alert });

        expect((await exportCsv(context, 'clients.csv')).rows[0].Alert).toBe(`'${alert}`);
    });

    it('has the client name and one column for each note section', async () => {
        const { context, clientId } = await createClientContext();
        const sections = { subjective: 'Says "sharp", then\ndull 🙂', plan: '两周后复查' };
        await createSignedNote(context, clientId, { sections, painAfter: 0 });

        expect((await exportCsv(context, 'notes.csv')).rows).toMatchObject([
            {
                Client: 'Maya Okafor',
                Subjective: sections.subjective,
                Plan: sections.plan,
                'Pain before': '',
                'Pain after': '0',
                'Signed by': 'Dana Whitfield, LMT',
                'Signed at': '2027-01-12 10:18:00',
            },
        ]);
    });

    it('has one row for each form answer', async () => {
        const { context, clientId } = await createClientContext();
        await createSignedResponse(context, clientId);

        expect((await exportCsv(context, 'form-responses.csv')).rows).toMatchObject([
            { Question: 'Do you take blood thinners?', Answer: 'No' },
            { Answer: 'Yes — Almonds and walnuts' },
        ]);
    });

    it('marks a measure whose note was entered in error', async () => {
        const { context, clientId } = await createClientContext();
        const { id: noteId } = await createDraftNote(context, clientId);
        await createTestMeasure(context, { clientId, noteId });
        await signNote(context, noteId);
        await createTestAddendum(context, noteId, { kind: 'enteredInError' });

        const { rows } = await exportCsv(context, 'measures.csv');

        expect(rows).toMatchObject([{ 'Entered in error': 'Yes' }]);
    });

    it('has one row for each item of a measure', async () => {
        const { context, clientId } = await createClientContext();
        await createTestMeasure(context, {
            clientId,
            content: buildPsfsContent({ Running: 4, Stairs: 7 }),
        });

        expect((await exportCsv(context, 'measures.csv')).rows).toMatchObject([
            { Item: 'Running', Score: '5.5' },
            { Item: 'Stairs', Score: '5.5' },
        ]);
    });

    it('has amounts in currency units', async () => {
        const { context, clientId } = await createClientContext();
        await createTestInvoice(context, clientId);

        expect((await exportCsv(context, 'invoices.csv')).rows).toMatchObject([
            { CPT: '97140', Units: '2', Fee: '60', 'Invoice total': '120' },
        ]);
    });
});

describe('attachments', () => {
    it('contains the plaintext at the path in attachments.csv', async () => {
        const { context, clientId } = await createClientContext({ firstName: '../Łucja' });
        const { fileId } = await createTestPhoto(context, { clientId });

        const { archive, rows } = await exportCsv(context, 'attachments.csv', true);

        expect(await archive.file(rows[0].File)!.async('nodebuffer')).toEqual(
            Buffer.from((await readStoredFile(context, fileId)).bytes),
        );
    });

    it('leaves no plaintext if it is cancelled during the last file', async () => {
        const { context, clientId } = await createClientContext();
        await createTestPhoto(context, { clientId });
        const expectedUris = [...context.services.files.keys()];
        const readFile = jest.spyOn(context.services.fileStore, 'readFile');

        const result = exportData(context, { format: 'json', includesFiles: true }, async () => {
            if (readFile.mock.calls.length > 0) {
                throw new TaskCancelledError();
            }
        });

        await expect(result).rejects.toThrow(TaskCancelledError);
        expect([...context.services.files.keys()]).toEqual(expectedUris);
    });

    it('counts a missing file instead of failing', async () => {
        const { context, clientId } = await createClientContext();
        const { fileId } = await createTestPhoto(context, { clientId });
        context.services.files.delete(getStoredFileUri(context, fileId));

        const result = await exportData(
            context,
            { format: 'json', includesFiles: true },
            async () => undefined,
        );

        expect(result.skippedFileCount).toBe(1);
    });
});
