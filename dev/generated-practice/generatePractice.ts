import dayjs from 'dayjs';

import type { DataContext } from '../../src/database/dataContext';
import { runWithoutImmutabilityTriggers } from '../../src/database/migrate';
import { createPdfAttachment } from '../../src/features/attachments/attachmentRepository';
import type { Client } from '../../src/features/clients/client';
import { createClient } from '../../src/features/clients/clientRepository';
import { setUpPractice } from '../../src/features/practice-setup/setUpPractice';
import type { Appointment } from '../../src/features/schedule/appointment';
import { SAMPLE_PROFILE } from '../sample-practice/createSamplePractice';
import { createBackdatedContext } from '../sample-practice/samplePractice';
import { buildTextPdf } from '../sample-practice/textPdf';
import { addFormRows } from './addFormRows';
import { addInvoiceRows } from './addInvoiceRows';
import { addNoteRows } from './addNoteRows';
import { generateClient, generateSentences } from './generateText';
import {
    createGeneratorContext,
    flushRows,
    type GeneratedVisit,
    type GeneratorContext,
} from './generatorContext';

/** Occurs in exactly one note of each practice. */
export const RARE_WORD = 'costochondritis';

const VISITS_PER_DAY = 6;
const FIRST_VISIT_HOUR = 9;
const VISIT_INTERVAL_MINUTES = 90;
const BOOKED_VISIT_COUNT = 28 * VISITS_PER_DAY;
const NOTES_PER_CLIENT = 10;
/** A visit belongs to one of this many most recently registered clients. */
const CURRENT_CLIENT_COUNT = 40;
const MAX_LONG_TERM_VISIT_INTERVAL = 40;
const DRAFT_COUNT = 3;
const FLUSH_NOTE_COUNT = 500;
const PROBABILITIES = { missedVisit: 0.08, invoice: 0.5, formRenewal: 0.02, attachment: 0.02 };

export interface PracticeSize {
    /** A multiple of 10. */
    noteCount: number;
    /** The notes of the first client: at most half of `noteCount`. */
    longTermNoteCount: number;
}

/** `visitOffset` is 0 for today's first visit and negative for earlier visits. */
function getVisitStart({ services }: DataContext, visitOffset: number): dayjs.Dayjs {
    const dayOffset = Math.floor(visitOffset / VISITS_PER_DAY);
    const slotIndex = visitOffset - dayOffset * VISITS_PER_DAY;
    const start = new Date(services.clock.getCurrentDate());
    start.setDate(start.getDate() + dayOffset);
    start.setHours(FIRST_VISIT_HOUR, slotIndex * VISIT_INTERVAL_MINUTES, 0, 0);
    return dayjs(start);
}

function addClient(context: GeneratorContext, visitOffset: number): Promise<Client> {
    const createdAt = getVisitStart(context, visitOffset).toDate();
    return createClient(createBackdatedContext(context, createdAt), generateClient(context.random));
}

function addAppointment(
    context: GeneratorContext,
    client: Client,
    visitOffset: number,
    status: Appointment['status'],
): GeneratedVisit {
    const startTime = getVisitStart(context, visitOffset);
    const start = startTime.toISOString();
    const id = context.random.generateUuid();
    const slot = { start, durationMin: 60, reminderMin: 30 };
    context.rows.appointment.push({ id, clientId: client.id, status, ...slot });
    context.rows.auditEvent.push({
        type: 'appointmentBooked',
        clientId: client.id,
        recordId: id,
        occurredAt: startTime.subtract(1, 'month').toISOString(),
    });
    const date = startTime.format('YYYY-MM-DD');
    return { client, appointmentId: id, start, date, utcOffsetMinutes: startTime.utcOffset() };
}

async function addAttachment(context: GeneratorContext, visit: GeneratedVisit): Promise<void> {
    await createPdfAttachment(createBackdatedContext(context, new Date(visit.start)), {
        clientId: visit.client.id,
        caption: 'Referral letter',
        bytes: buildTextPdf([[{ text: generateSentences(context.random, 1) }]]),
    });
}

/** Adds records chronologically, so that one client's rows are spread over the database file. */
async function addRecords(
    context: GeneratorContext,
    { noteCount, longTermNoteCount }: PracticeSize,
): Promise<void> {
    const { database, random } = context;
    const longTermClient = await addClient(context, -noteCount - 1);
    const longTermInterval = Math.min(
        MAX_LONG_TERM_VISIT_INTERVAL,
        Math.floor(noteCount / longTermNoteCount),
    );
    const rareWordOffset = random.generateInteger(-noteCount, -1);
    const clients: Client[] = [];
    const clientsWithForms = new Set<Client>();
    let invoiceCount = 0;

    async function assignClient(visitOffset: number): Promise<Client> {
        const isLongTermSlot = (visitOffset + 1) % longTermInterval === 0;
        if (isLongTermSlot && visitOffset >= -longTermNoteCount * longTermInterval) {
            return longTermClient;
        }
        const elapsedNoteCount = noteCount + Math.min(visitOffset + 1, -NOTES_PER_CLIENT);
        if (clients.length >= elapsedNoteCount / NOTES_PER_CLIENT) {
            return random.selectItem(clients.slice(-CURRENT_CLIENT_COUNT));
        }
        const client = await addClient(context, visitOffset);
        clients.push(client);
        return client;
    }

    for (let visitOffset = -noteCount; visitOffset < 0; visitOffset += 1) {
        const client = await assignClient(visitOffset);
        const visit = addAppointment(context, client, visitOffset, 'done');
        await addNoteRows(context, visit, {
            isSigned: visitOffset < -DRAFT_COUNT,
            textSuffix: visitOffset === rareWordOffset ? ` History of ${RARE_WORD}.` : '',
        });
        if (!clientsWithForms.has(client) || random.generateBoolean(PROBABILITIES.formRenewal)) {
            clientsWithForms.add(client);
            await addFormRows(context, visit);
        }
        // The long-term client has the last visit, and so at least one record of each type.
        const isLastVisit = visitOffset === -1;
        if (isLastVisit || random.generateBoolean(PROBABILITIES.invoice)) {
            invoiceCount += 1;
            addInvoiceRows(context, visit, invoiceCount);
        }
        if (isLastVisit || random.generateBoolean(PROBABILITIES.attachment)) {
            await addAttachment(context, visit);
        }
        if (random.generateBoolean(PROBABILITIES.missedVisit)) {
            const status = random.selectItem(['cancelled', 'noShow'] as const);
            addAppointment(context, client, visitOffset - VISITS_PER_DAY, status);
        }
        if (visitOffset % FLUSH_NOTE_COUNT === 0) {
            await flushRows(context);
        }
    }
    for (let visitOffset = 0; visitOffset < BOOKED_VISIT_COUNT; visitOffset += 1) {
        addAppointment(context, await assignClient(visitOffset), visitOffset, 'booked');
    }
    await flushRows(context);
    await database
        .replaceInto('invoiceSequence')
        .values({ id: 1, lastNumber: invoiceCount, nextNumber: invoiceCount + 1 })
        .execute();
}

/** Fills an empty database with records up to today. The same `seed` gives the same records. */
export async function generatePractice(
    context: DataContext,
    size: PracticeSize,
    seed: number,
): Promise<void> {
    await setUpPractice(context, SAMPLE_PROFILE);
    await runWithoutImmutabilityTriggers(context.database, async (database) =>
        addRecords(await createGeneratorContext({ ...context, database }, seed), size),
    );
}
