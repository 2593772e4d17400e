import { sql } from './kysely';

/** A condition for a query on the `note` table. */
export const IS_ENTERED_IN_ERROR = sql<boolean>`EXISTS (
    SELECT 1 FROM addendum WHERE addendum.note_id = note.id AND addendum.kind = 'enteredInError'
)`;
