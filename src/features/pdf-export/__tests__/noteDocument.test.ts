import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { createTestClient } from '../../../../test/factories/clients';
import { generateTestDocument } from '../../../../test/factories/documents';
import { buildPsfsContent, createTestMeasure } from '../../../../test/factories/measures';
import {
    createDraftNote,
    createSignedNote,
    createTestAddendum,
} from '../../../../test/factories/notes';
import { updateBillingSettings } from '../../billing/billingSettingsRepository';
import type { NoteDraft } from '../../notes/note';
import type { DocumentLayout } from '../documentRequest';
import { findPrintSource } from '../printSource';

const NOTE_FIELDS: Partial<NoteDraft> = {
    visitDate: '2027-01-05',
    treatmentMinutes: 45,
    painBefore: 6,
    painAfter: 0,
    sections: { subjective: 'Neck ache.', assessment: 'Guarding reduced.', plan: 'Recheck soon.' },
    areas: ['Neck'],
    techniques: ['Deep tissue'],
    homeCare: ['Doorway stretch'],
};

let context: TestContext;
let clientId: string;

beforeEach(async () => {
    context = await createTestContext();
    clientId = (await createTestClient(context, { dob: '1985-03-04' })).id;
});

function printNote(note: { id: string; clientId: string }, layout: DocumentLayout = 'clinical') {
    const request = { type: 'note', clientId: note.clientId, noteId: note.id, layout } as const;
    return generateTestDocument(context, request);
}

describe('the clinical layout', () => {
    it.each([
        ['letterhead', 'Harbour Massage Studio Dana Whitfield, LMT'],
        ['client', 'Client Maya Okafor Date of birth Mar 4, 1985'],
        ['visit', 'Date of service Jan 5, 2027 Treatment time 45 min'],
        ['pain scores, including zero', 'Before 6 After 0'],
        ['sections', 'Subjective Neck ache. Assessment Guarding reduced. Plan Recheck soon.'],
        ['chips', 'Areas treated Neck Techniques Deep tissue Home care Doorway stretch'],
    ])('prints the %s', async (_, expectedText) => {
        const { text } = await printNote(await createSignedNote(context, clientId, NOTE_FIELDS));

        expect(text).toContain(expectedText);
    });

    it('prints the signer with credentials, time and offset', async () => {
        const { text } = await printNote(await createSignedNote(context, clientId));

        expect(text).toMatch(
            /Electronically signed by Dana Whitfield, LMT Jan 12, 2027, 10:18 \(UTC[+−]\d\d:\d\d\)/,
        );
    });

    it('prints the measures of the note', async () => {
        const note = await createDraftNote(context, clientId);
        const content = buildPsfsContent({ Driving: 4 });
        await createTestMeasure(context, { clientId, noteId: note.id, content });

        expect((await printNote(note)).text).toContain('Driving 4');
    });

    it('prints an addendum with its author', async () => {
        const note = await createSignedNote(context, clientId);
        await createTestAddendum(context, note.id, { text: 'Client phoned.' });

        expect((await printNote(note)).text).toContain(
            'Addendum to the note of Jan 12, 2027 Client phoned. Electronically signed by Dana',
        );
    });

    it('identifies the client and the visit in the footer', async () => {
        const note = await createSignedNote(context, clientId, NOTE_FIELDS);

        expect((await printNote(note)).footerText).toBe(
            'Maya Okafor · Born Mar 4, 1985 Treatment note, Jan 5, 2027 Page 1 of 1',
        );
    });
});

describe('the clean layout', () => {
    it('prints the plan and the home care', async () => {
        const note = await createSignedNote(context, clientId, NOTE_FIELDS);

        expect((await printNote(note, 'clean')).text).toContain(
            'What comes next Recheck soon. To do at home Doorway stretch',
        );
    });

    it.each([
        [6, 2, 'Down from 6 to 2 out of 10.'],
        [2, 3, 'Up from 2 to 3 out of 10.'],
        [0, 0, 'Steady at 0 out of 10.'],
    ])('describes pain of %i before and %i after', async (painBefore, painAfter, expectedText) => {
        const note = await createSignedNote(context, clientId, { painBefore, painAfter });

        expect((await printNote(note, 'clean')).text).toContain(expectedText);
    });

    it('omits the assessment, the birth date and the hash', async () => {
        const note = await createSignedNote(context, clientId, NOTE_FIELDS);

        expect((await printNote(note, 'clean')).html).not.toMatch(/Guarding|1985|[0-9a-f]{64}/);
    });
});

describe.each(['clinical', 'clean'] as const)('a note in the %s layout', (layout) => {
    it('is marked if it is a draft', async () => {
        const { text } = await printNote(await createDraftNote(context, clientId), layout);

        expect(text).toContain('Draft This note has not been signed');
    });

    it('is marked if it was entered in error', async () => {
        const note = await createSignedNote(context, clientId);
        await createTestAddendum(context, note.id, { kind: 'enteredInError' });

        expect((await printNote(note, layout)).text).toContain('Entered in error This note');
    });
});

it('describes a source note that was entered in error by that status', async () => {
    const { id: noteId } = await createSignedNote(context, clientId);
    await createTestAddendum(context, noteId, { kind: 'enteredInError' });

    const source = await findPrintSource(context, { noteId });

    expect(source?.description).toBe('Jan 12, 2027 · Entered in error');
});

it('uses the paper size of the settings', async () => {
    await updateBillingSettings(context, { paperSize: 'a4' });

    await printNote(await createSignedNote(context, clientId));

    const [rendered] = context.services.pdfRenderer.renderedDocuments;
    expect(rendered!.pageSetup).toMatchObject({ width: 595, height: 842 });
});
