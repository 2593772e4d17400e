import type { DataContext } from '../../src/database/dataContext';
import type { Appointment } from '../../src/features/schedule/appointment';
import { createAppointment } from '../../src/features/schedule/appointmentRepository';
import { createClientContext } from './clients';

/** `start` may be a local time such as "2027-01-12T10:30", which is the default. */
export function createTestAppointment(
    context: DataContext,
    clientId: string,
    { start = '2027-01-12T10:30', ...details }: Partial<Omit<Appointment, 'id' | 'clientId'>> = {},
) {
    return createAppointment(context, {
        clientId,
        start: new Date(start).toISOString(),
        durationMin: 60,
        reminderMin: null,
        ...details,
    });
}

/** A practice with one client, Maya Okafor, who has one appointment. */
export async function createAppointmentFixture(
    details?: Parameters<typeof createTestAppointment>[2],
) {
    const { context, clientId } = await createClientContext();
    const appointment = await createTestAppointment(context, clientId, details);
    return { context, clientId, appointment };
}
