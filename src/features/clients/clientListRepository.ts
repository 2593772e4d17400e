import type { RawBuilder } from 'kysely';

import { toSqlBoolean } from '../../database/columnTypes';
import { countRows } from '../../database/countRows';
import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { LAST_DONE_VISIT_DATE } from '../../database/lastVisitDate';
import type { Page } from '../../database/page';
import type { CalendarDate } from '../../utils/dates';
import { normalizeSearchText, parsePhoneQuery } from '../../utils/searchText';
import type { Client } from './client';

export interface ClientListItem extends Pick<Client, 'id' | 'firstName' | 'lastName'> {
    lastVisitDate: CalendarDate | null;
}

export interface ClientFilter {
    searchText: string;
    isArchived: boolean;
}

/** Matches part of a phone number, parts of a name, or the start of an email address. */
function buildSearchCondition(searchText: string): RawBuilder<boolean> {
    const phoneDigits = parsePhoneQuery(searchText);
    if (phoneDigits !== null) {
        return sql`instr(phone_digits, ${phoneDigits})`;
    }
    const nameConditions = normalizeSearchText(searchText)
        .split(' ')
        .map((token) => sql`instr(normalized_name, ${token})`);
    const matchesName = sql.join(nameConditions, sql` AND `);
    // The email column is not normalized, so hyphens and apostrophes must stay in `searchText`.
    const matchesEmail = sql`instr(lower(email), lower(${searchText.trim()})) = 1`;
    return sql`((${matchesName}) OR ${matchesEmail})`;
}

/** One page of clients, in alphabetical order. */
export function listClients(
    { database }: DataContext,
    { searchText, isArchived }: ClientFilter,
    { offset, limit }: Page,
): Promise<ClientListItem[]> {
    return database
        .selectFrom('client')
        .select(['id', 'firstName', 'lastName', LAST_DONE_VISIT_DATE.as('lastVisitDate')])
        .where('archived', '=', toSqlBoolean(isArchived))
        .where(buildSearchCondition(searchText))
        .orderBy('normalizedName')
        .limit(limit)
        .offset(offset)
        .execute();
}

export function countArchivedClients({ database }: DataContext): Promise<number> {
    return countRows(database.selectFrom('client').where('archived', '=', 1));
}
