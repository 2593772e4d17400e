import dayjs from 'dayjs';

import type { DataContext } from '../../src/database/dataContext';
import { createClient } from '../../src/features/clients/clientRepository';
import { setUpPractice } from '../../src/features/practice-setup/setUpPractice';
import { addDays, getToday } from '../../src/utils/dates';
import { addSampleAppointments } from './sampleAppointments';
import { addSampleAttachments } from './sampleAttachments';
import { addSampleChartMarks } from './sampleChartMarks';
import { SAMPLE_CLIENTS, type SampleClientKey } from './sampleClients';
import { addSampleForms } from './sampleForms';
import { addSampleInvoices } from './sampleInvoices';
import { addSampleMeasures } from './sampleMeasures';
import { addSampleDrafts, signSampleNotes } from './sampleNotes';
import { createBackdatedContext, type SamplePractice, type SampleVisit } from './samplePractice';

const REGISTRATION_LEAD_DAYS = 3;

export const SAMPLE_PROFILE = {
    name: 'Harbour Massage Studio',
    practitionerName: 'Dana Whitfield',
    credentials: 'LMT',
    profession: 'massage',
    defaultFormat: 'SOAP',
} as const;

async function addSampleClient(
    context: DataContext,
    clientKey: SampleClientKey,
): Promise<SampleVisit[]> {
    const { details, visitDayOffsets, visitTime } = SAMPLE_CLIENTS[clientKey];
    const today = getToday(context.services.clock);
    const registrationDate = addDays(today, Math.min(...visitDayOffsets) - REGISTRATION_LEAD_DAYS);
    const registrationContext = createBackdatedContext(context, dayjs(registrationDate).toDate());
    const { id: clientId } = await createClient(registrationContext, details);

    return visitDayOffsets.map((dayOffset, visitIndex) => {
        const date = addDays(today, dayOffset);
        const start = dayjs(`${date}T${visitTime}`).toDate();
        return { clientKey, clientId, visitIndex, dayOffset, date, start };
    });
}

/** Fills an empty database through the app's own repositories, dated relative to today. */
export async function createSamplePractice(context: DataContext): Promise<void> {
    await setUpPractice(context, SAMPLE_PROFILE);

    const visits: SampleVisit[] = [];
    for (const clientKey of Object.keys(SAMPLE_CLIENTS) as SampleClientKey[]) {
        visits.push(...(await addSampleClient(context, clientKey)));
    }
    visits.sort((first, second) => first.start.getTime() - second.start.getTime());

    const practice: SamplePractice = { context, visits };
    await addSampleAppointments(practice);
    await addSampleForms(practice);
    await addSampleDrafts(practice);
    await addSampleChartMarks(practice);
    await addSampleMeasures(practice);
    await signSampleNotes(practice);
    await addSampleAttachments(practice);
    await addSampleInvoices(practice);
}
