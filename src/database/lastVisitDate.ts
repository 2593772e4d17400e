import type { CalendarDate } from '../utils/dates';
import { sql } from './kysely';
import { IS_ENTERED_IN_ERROR } from './noteConditions';

/** The first operand lets SQLite skip reading the note's row for nearly every client. */
const IS_VALID_NOTE = sql`(
    client.id NOT IN (SELECT client_id FROM addendum WHERE kind = 'enteredInError')
    OR NOT ${IS_ENTERED_IN_ERROR}
)`;

/** For a query on `client`: the latest done appointment, signed note or imported last visit. */
export const LAST_DONE_VISIT_DATE = sql<CalendarDate | null>`nullif(max(
    coalesce((
        SELECT date(max(start), 'localtime') FROM appointment
        WHERE client_id = client.id AND status = 'done'
    ), ''),
    coalesce((
        SELECT visit_date FROM note
        WHERE client_id = client.id AND status = 'signed' AND ${IS_VALID_NOTE}
        ORDER BY visit_date DESC LIMIT 1
    ), ''),
    coalesce(imported_last_visit_date, '')
), '')`;
