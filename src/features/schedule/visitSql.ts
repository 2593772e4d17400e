import type { RawBuilder } from 'kysely';

import { sql } from '../../database/kysely';
import { IS_ENTERED_IN_ERROR } from '../../database/noteConditions';
import type { CalendarDate } from '../../utils/dates';
import { ACTIVE_STATUSES, MAX_DURATION_MIN, type TimeSlot } from './appointment';
import { addMinutes, getSlotEnd } from './scheduleDates';

// Every expression in this module belongs in a query that joins `appointment` and `client`.

export const VISIT_DATE = sql<CalendarDate>`date(appointment.start, 'localtime')`;

const ACTIVE_STATUS_LIST = sql.join(ACTIVE_STATUSES.map((status) => sql.lit(status)));

/** A note written before its appointment was added has no link, and is matched by date. */
export const VISIT_NOTE_ID = sql<string | null>`coalesce(
    (SELECT id FROM note WHERE appointment_id = appointment.id AND NOT ${IS_ENTERED_IN_ERROR}),
    (
        SELECT id FROM note INDEXED BY note_by_client
        WHERE client_id = client.id AND visit_date = ${VISIT_DATE} AND appointment_id IS NULL
            AND appointment.status IN (${ACTIVE_STATUS_LIST}) AND NOT ${IS_ENTERED_IN_ERROR}
    )
)`;

const OTHER_ACTIVE_VISITS = sql`appointment AS other
    WHERE other.client_id = client.id AND other.status IN (${ACTIVE_STATUS_LIST})`;

const PREVIOUS_VISIT_DATE = sql<CalendarDate | null>`nullif(max(
    coalesce((
        SELECT date(max(other.start), 'localtime')
        FROM ${OTHER_ACTIVE_VISITS} AND other.start < appointment.start
    ), ''),
    coalesce((
        SELECT visit_date FROM note
        WHERE client_id = client.id AND visit_date < ${VISIT_DATE} AND NOT ${IS_ENTERED_IN_ERROR}
        ORDER BY visit_date DESC LIMIT 1
    ), ''),
    iif(imported_last_visit_date < ${VISIT_DATE}, imported_last_visit_date, '')
), '')`;

export const DERIVED_VISIT_COLUMNS = [
    VISIT_DATE.as('date'),
    PREVIOUS_VISIT_DATE.as('previousVisitDate'),
    sql<string | null>`(
        SELECT json_object('id', id, 'status', status, 'updatedAt', updated_at)
        FROM note WHERE id = ${VISIT_NOTE_ID}
    )`.as('noteJson'),
    sql<number>`EXISTS (
        SELECT 1 FROM ${OTHER_ACTIVE_VISITS} AND other.start > appointment.start
    )`.as('hasLaterVisit'),
    sql<number>`EXISTS (
        SELECT 1 FROM note WHERE client_id = client.id AND NOT ${IS_ENTERED_IN_ERROR}
    )`.as('hasClientNotes'),
    sql<number>`EXISTS (
        SELECT 1 FROM form_response WHERE client_id = client.id AND status = 'signed'
    )`.as('hasSignedForms'),
    sql<number>`NOT EXISTS (
        SELECT 1 FROM note WHERE appointment_id = appointment.id
    )`.as('isDeletable'),
] as const;

/** The lower bound on `start` is redundant, and limits the range of the index scan. */
export function buildOverlapCondition(slot: TimeSlot): RawBuilder<boolean> {
    return sql`(
        start > ${addMinutes(slot.start, -MAX_DURATION_MIN)} AND start < ${getSlotEnd(slot)}
        AND unixepoch(start, duration_min || ' minutes') > unixepoch(${slot.start})
    )`;
}
