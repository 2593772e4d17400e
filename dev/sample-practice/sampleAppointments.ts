import dayjs from 'dayjs';

import { createAppointment } from '../../src/features/schedule/appointmentRepository';
import { createBackdatedContext, type SamplePractice, type SampleVisit } from './samplePractice';

const REMINDER_MIN = 15;
const BOOKING_LEAD_DAYS = 7;

/** Tom's visit is the first of today, and its note is still a draft. */
function isVisitDone({ clientKey, dayOffset }: SampleVisit): boolean {
    return dayOffset < 0 || clientKey === 'tom';
}

export async function addSampleAppointments({ context, visits }: SamplePractice): Promise<void> {
    for (const visit of visits) {
        const bookedAt = dayjs(visit.start).subtract(BOOKING_LEAD_DAYS, 'day').toDate();
        const appointment = await createAppointment(createBackdatedContext(context, bookedAt), {
            clientId: visit.clientId,
            start: visit.start.toISOString(),
            durationMin: 60,
            reminderMin: REMINDER_MIN,
            status: isVisitDone(visit) ? 'done' : 'booked',
        });
        visit.appointmentId = appointment.id;
    }
}
