import dayjs from 'dayjs';

import type { DataContext } from '../../database/dataContext';
import type { Profession } from '../../database/tables/core';
import {
    getTimestamp,
    getToday,
    toCalendarDate,
    type CalendarDate,
    type Timestamp,
} from '../../utils/dates';
import { getPractice } from '../practice/practiceRepository';
import type { TimeSlot } from './appointment';
import { findLatestAppointment } from './appointmentRepository';
import { buildTimestamp, getDayRange, getSlotEnd, toTimeOfDay } from './scheduleDates';
import { isActiveVisit } from './visit';
import { listVisits } from './visitRepository';

const DEFAULT_TIME = '09:00';
const DEFAULT_DURATIONS_MIN: Record<Profession, number> = {
    massage: 60,
    physio: 45,
    chiro: 15,
    acupuncture: 60,
};
const HALF_HOUR_MIN = 30;

function getNextHalfHour(now: Timestamp): Timestamp {
    const currentMinute = dayjs(now).startOf('minute');
    const remainingMinutes = HALF_HOUR_MIN - (currentMinute.minute() % HALF_HOUR_MIN);
    return currentMinute.add(remainingMinutes, 'minute').toISOString();
}

/** `occupiedSlots` must be chronological. */
function findFreeSlot(preferredSlot: TimeSlot, occupiedSlots: readonly TimeSlot[]): TimeSlot {
    let slot = preferredSlot;
    for (const occupiedSlot of occupiedSlots) {
        if (occupiedSlot.start < getSlotEnd(slot) && slot.start < getSlotEnd(occupiedSlot)) {
            slot = { ...slot, start: getSlotEnd(occupiedSlot) };
        }
    }
    return slot;
}

/** The first free slot from the client's usual time, or from now if that has passed today. */
export async function suggestSlot(
    context: DataContext,
    clientId: string,
    date: CalendarDate = getToday(context.services.clock),
): Promise<TimeSlot> {
    const now = getTimestamp(context.services.clock);
    const { profession } = await getPractice(context);
    const latestAppointment = await findLatestAppointment(context, clientId);
    const usualStart = buildTimestamp(
        date,
        latestAppointment ? toTimeOfDay(latestAppointment.start) : DEFAULT_TIME,
    );
    const hasPassedToday = usualStart <= now && date === toCalendarDate(now);
    const preferredSlot = {
        start: hasPassedToday ? getNextHalfHour(now) : usualStart,
        durationMin: latestAppointment?.durationMin ?? DEFAULT_DURATIONS_MIN[profession],
    };
    const visits = await listVisits(context, getDayRange(date));
    return findFreeSlot(preferredSlot, visits.filter(isActiveVisit));
}
