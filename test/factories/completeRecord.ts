import type { DataContext } from '../../src/database/dataContext';
import { markFlagReviewed, withdrawConsent } from '../../src/features/forms/reviewRepository';
import { signNote } from '../../src/features/notes/signNote';
import { createTestAppointment } from './appointments';
import { createTestPdf, createTestPhoto } from './attachments';
import { buildImageMark, buildLabelMark, createChartedDraft, createTestChartImage } from './chart';
import { createTestClient } from './clients';
import { createSignedResponse, TEST_ANSWERS } from './forms';
import { buildInvoiceLine, createTestInvoice } from './invoices';
import {
    buildMmtContent,
    buildPartContent,
    buildPsfsContent,
    buildRomContent,
    createTestMeasure,
} from './measures';
import { createDraftNote, createTestAddendum } from './notes';

async function createNotes(context: DataContext, clientId: string, text: string) {
    const image = await createTestChartImage(context, clientId, text);
    const { id: noteId } = await createChartedDraft(context, clientId, {
        sections: { subjective: text, objective: text, assessment: text, plan: text },
        areas: [text],
        techniques: [text],
        homeCare: [text],
        marks: [buildLabelMark('back', 'left-upper-trapezius', text), buildImageMark(image.id)],
    });
    for (const content of [
        buildRomContent([{ joint: text, movement: text }]),
        buildMmtContent([{ muscle: text }]),
        buildPsfsContent({ [text]: 4 }),
        buildPartContent([{ findings: text }]),
    ]) {
        await createTestMeasure(context, { clientId, noteId, content });
    }
    await signNote(context, noteId);
    await createTestAddendum(context, noteId, { text });
    await createDraftNote(context, clientId, { sections: { plan: text } });
}

async function createForms(context: DataContext, clientId: string, text: string) {
    const response = await createSignedResponse(context, clientId, {
        kind: 'consent',
        answers: { ...TEST_ANSWERS, allergy: { values: ['yes'], text } },
        signature: { signerName: text, signerRelationship: text },
    });
    await markFlagReviewed(context, response.flags[0]!.id, text);
    await withdrawConsent(context, response.id, { withdrawalDate: '2027-01-12', comment: text });
}

/** A client with every kind of record, and `text` in each of their text fields. */
export async function createCompleteRecord(context: DataContext, text: string) {
    const { id: clientId } = await createTestClient(context, {
        firstName: text,
        lastName: text,
        phone: text,
        email: text,
        address: text,
        emergencyContact: text,
        insuranceMemberId: text,
        alert: text,
    });
    const appointment = await createTestAppointment(context, clientId, {
        start: '2027-01-19T10:30',
        reminderMin: 15,
    });
    await createNotes(context, clientId, text);
    await createForms(context, clientId, text);
    await createTestPhoto(context, { clientId, caption: text });
    await createTestPdf(context, { clientId, caption: text });
    await createTestInvoice(context, clientId, {
        memo: text,
        lines: [buildInvoiceLine({ description: text })],
    });
    return { clientId, appointmentId: appointment.id };
}
