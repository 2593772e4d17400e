import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { createTestPdf, createTestPhoto } from '../../../../test/factories/attachments';
import { createTestClient } from '../../../../test/factories/clients';
import {
    buildRecordRequest,
    buildReferralPdf,
    generateTestDocument,
} from '../../../../test/factories/documents';
import { createSignedResponse, TEST_ANSWERS } from '../../../../test/factories/forms';
import { createTestInvoice } from '../../../../test/factories/invoices';
import { buildPsfsContent, createTestMeasure } from '../../../../test/factories/measures';
import { createSignedNote, createTestAddendum } from '../../../../test/factories/notes';
import { readPageTexts, readPdfPages, toDisplayedPoint } from '../../../../test/pdfReader';
import { addDays } from '../../../utils/dates';
import { getStoredFileUri } from '../../file-storage/storedFiles';
import { markFlagReviewed } from '../../forms/reviewRepository';
import { updatePractice } from '../../practice/practiceRepository';
import type { RecordRequest } from '../documentRequest';

let context: TestContext;
let clientId: string;

beforeEach(async () => {
    context = await createTestContext();
    clientId = (await createTestClient(context)).id;
});

function printRecord(fields?: Partial<RecordRequest>) {
    return generateTestDocument(context, buildRecordRequest(clientId, fields));
}

async function createDailyNotes(noteCount: number) {
    for (let index = 0; index < noteCount; index += 1) {
        const fields = { visitDate: addDays('2026-12-01', index), sections: { plan: `#${index}` } };
        await createSignedNote(context, clientId, fields);
    }
}

describe('notes', () => {
    it('prints each note once and in order across batches', async () => {
        await createDailyNotes(27);

        const { text, footerText } = await printRecord();

        expect(text.match(/#\d+/g)).toEqual(Array.from({ length: 27 }, (_, index) => `#${index}`));
        expect(footerText).toMatch(/^Maya Okafor Summary Page 1 of 28 .* Page 28 of 28$/);
    });

    it('includes both end dates of a range', async () => {
        await createDailyNotes(4);

        const range = { startDate: '2026-12-02', endDate: '2026-12-03' };

        expect((await printRecord({ range })).text.match(/#\d+/g)).toEqual(['#1', '#2']);
    });

    it('does not count a note entered in error as a visit', async () => {
        await createDailyNotes(1);
        const { id } = await createSignedNote(context, clientId);
        await createTestAddendum(context, id, { kind: 'enteredInError' });

        expect((await printRecord()).text).toContain(
            'Visits 1 First visit Dec 1, 2026 Latest visit Dec 1, 2026',
        );
    });
});

describe('other sections', () => {
    it('prints a measure that belongs to no note', async () => {
        await createTestMeasure(context, { clientId, content: buildPsfsContent({ Driving: 4 }) });

        expect((await printRecord()).text).toContain('Driving 4');
    });

    it('omits a measure that belongs to no note from the clean layout', async () => {
        await createTestMeasure(context, { clientId, content: buildPsfsContent({ Driving: 4 }) });

        expect((await printRecord({ layout: 'clean' })).text).not.toContain('Driving');
    });

    it('prints a flagged answer with its review and the signer', async () => {
        const { flags } = await createSignedResponse(context, clientId);
        await markFlagReviewed(context, flags[0]!.id, 'Use grapeseed oil.');

        expect((await printRecord()).text).toContain(
            'Yes — Almonds and walnuts Flagged · Reviewed Jan 12, 2027, 10:18 Use grapeseed oil. ' +
                'Signed by Maya Okafor',
        );
    });

    it.each<[string, Partial<RecordRequest>]>([
        ['are switched off', { includedSections: [] }],
        ['are outside the range', { range: { startDate: '2026-01-01', endDate: '2026-12-31' } }],
    ])('omits the items that %s', async (_, fields) => {
        await createSignedResponse(context, clientId);
        await createTestInvoice(context, clientId);
        await createTestPhoto(context, { clientId });
        await createTestPdf(context, { clientId });

        expect((await printRecord(fields)).pageCount).toBe(1);
    });

    it('lists the first page of each section in the contents', async () => {
        await createDailyNotes(2);
        await createTestInvoice(context, clientId);
        await createTestPdf(context, { clientId });

        expect((await printRecord()).text).toContain(
            'Treatment notes 2 Receipts and superbills 4 Attachment: Referral (Jan 12, 2027) 5',
        );
    });
});

describe('attachments', () => {
    it('renders at most eight photos at a time', async () => {
        for (let photoCount = 0; photoCount < 10; photoCount += 1) {
            await createTestPhoto(context, { clientId });
        }

        const { htmlBatches } = await printRecord();

        expect(htmlBatches.flatMap((html) => html.match(/<img/g)?.length ?? [])).toEqual([8, 2]);
    });

    it('downscales a photo and deletes its plaintext copy', async () => {
        await createTestPhoto(context, { clientId });
        const encodeImage = jest.spyOn(context.services.imageEncoder, 'encodeImage');

        await printRecord();

        const [uri, { maxDimension }] = encodeImage.mock.calls[0]!;
        expect(maxDimension).toBe(1000);
        expect(context.services.files.has(uri)).toBe(false);
    });

    it('names a photo whose file is missing', async () => {
        const { fileId } = await createTestPhoto(context, { clientId });
        context.services.files.delete(getStoredFileUri(context, fileId));

        expect((await printRecord()).text).toContain(
            'Not included Standing posture (Jan 12, 2027): the file could not be read.',
        );
    });

    it('names a PDF that has its own password', async () => {
        const passwords = { userPassword: 'user', ownerPassword: 'owner' };
        await createTestPdf(context, { clientId, bytes: await buildReferralPdf({ passwords }) });

        expect((await printRecord()).omissions).toEqual([
            'Referral (Jan 12, 2027): this PDF has its own password.',
        ]);
    });

    it('names a PDF that cannot be parsed', async () => {
        await createTestPdf(context, { clientId, bytes: (await buildReferralPdf()).slice(0, 200) });

        expect((await printRecord()).omissions).toEqual([
            'Referral (Jan 12, 2027): the file could not be read.',
        ]);
    });

    it('includes a PDF that has only an owner password', async () => {
        const bytes = await buildReferralPdf({ passwords: { ownerPassword: 'owner' } });
        await createTestPdf(context, { clientId, bytes });

        expect(await readPageTexts((await printRecord()).bytes)).toEqual(['', 'Referral letter']);
    });

    it.each([0, 90, 180, 270])('adds footer space below a page rotated by %i°', async (angle) => {
        const bytes = await buildReferralPdf({ rotations: [angle] });
        await createTestPdf(context, { clientId, bytes });

        const pages = await readPdfPages((await printRecord()).bytes);

        expect(pages[1]).toMatchObject({ width: 612, height: 660 });
        expect(toDisplayedPoint(pages[1]!, 306, 306)).toEqual([306, 306]);
    });
});

describe('untrusted text', () => {
    const MARKUP = '<script>alert("{{name}}")</script>';

    it('prints markup as text', async () => {
        await updatePractice(context, { name: MARKUP, letterheadText: MARKUP });
        clientId = (await createTestClient(context, { firstName: MARKUP, address: MARKUP })).id;
        const fields = { sections: { plan: MARKUP }, areas: [MARKUP] };
        const note = await createSignedNote(context, clientId, fields);
        await createTestAddendum(context, note.id, { text: MARKUP });
        await createTestMeasure(context, { clientId, content: buildPsfsContent({ [MARKUP]: 4 }) });
        const answers = { ...TEST_ANSWERS, allergy: { values: ['yes'], text: MARKUP } };
        await createSignedResponse(context, clientId, { title: MARKUP, answers });
        await createTestInvoice(context, clientId, { memo: MARKUP });
        await createTestPhoto(context, { clientId, caption: MARKUP });
        await createTestPdf(context, { clientId, caption: MARKUP });

        const { html, text } = await printRecord();

        expect(html).not.toContain('<script');
        expect(text).toContain(`Yes — ${MARKUP}`);
    });

    it('has a content security policy that allows only inline assets', async () => {
        const policy = `default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'`;

        const { htmlBatches } = await printRecord();

        expect(htmlBatches.map((html) => html.includes(policy))).toEqual([true, true]);
    });
});
