import { z } from 'zod';

import { i18n } from '../../i18n/i18n';
import { toCalendarDate } from '../../utils/dates';
import { MAX_DURATION_MIN, type Booking, type NewAppointment, type TimeSlot } from './appointment';
import { buildTimestamp, listWeeklyStarts, toTimeOfDay } from './scheduleDates';

const MIN_DURATION_MIN = 5;
const MAX_VISIT_COUNT = 52;

export function createIntegerTextSchema(min: number, max: number): z.ZodType<number, string> {
    const error = i18n.t('schedule:form.integerRange', { min, max });
    return z
        .string()
        .trim()
        .regex(/^\d+$/, error)
        .transform(Number)
        .pipe(z.number(error).min(min, error).max(max, error));
}

const durationSchema = createIntegerTextSchema(MIN_DURATION_MIN, MAX_DURATION_MIN);
const visitCountSchema = createIntegerTextSchema(1, MAX_VISIT_COUNT);

export const appointmentFormSchema = z
    .object({
        clientId: z.string().min(1, i18n.t('schedule:form.clientRequired')),
        date: z.string(),
        time: z.string(),
        durationMin: durationSchema,
        reminderMin: z.number().nullable(),
        /** Null if the appointment does not repeat. */
        visitCount: visitCountSchema.nullable(),
    })
    .transform(({ date, time, visitCount, ...details }): Booking => ({
        ...details,
        start: buildTimestamp(date, time),
        visitCount: visitCount ?? 1,
    }));

export type AppointmentFormValues = z.input<typeof appointmentFormSchema>;

export function toAppointmentFormValues(appointment: NewAppointment): AppointmentFormValues {
    return {
        clientId: appointment.clientId,
        date: toCalendarDate(appointment.start),
        time: toTimeOfDay(appointment.start),
        durationMin: String(appointment.durationMin),
        reminderMin: appointment.reminderMin,
        visitCount: null,
    };
}

/** The slots that a form in progress describes. An invalid number counts as its minimum. */
export function listFormSlots(
    values: Pick<AppointmentFormValues, 'date' | 'time' | 'durationMin' | 'visitCount'>,
): TimeSlot[] {
    const durationMin = durationSchema.safeParse(values.durationMin).data ?? MIN_DURATION_MIN;
    const visitCount = visitCountSchema.safeParse(values.visitCount).data ?? 1;
    const starts = listWeeklyStarts(buildTimestamp(values.date, values.time), visitCount);
    return starts.map((start) => ({ start, durationMin }));
}
