import type { CalendarDate } from '../utils/dates';
import { sql } from './kysely';
import { IS_ENTERED_IN_ERROR } from './noteConditions';

/** For a query on `client`: the latest done appointment, signed note or imported last visit. */
export const LAST_DONE_VISIT_DATE = sql<CalendarDate | null>`nullif(max(
    coalesce((
        SELECT date(max(start), 'localtime') FROM appointment
        WHERE client_id = client.id AND status = 'done'
    ), ''),
    coalesce((
        SELECT visit_date FROM note
        WHERE client_id = client.id AND status = 'signed' AND NOT ${IS_ENTERED_IN_ERROR}
        ORDER BY visit_date DESC LIMIT 1
    ), ''),
    coalesce(imported_last_visit_date, '')
), '')`;
