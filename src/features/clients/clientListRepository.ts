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

/** Alphabetical. `searchText` matches part of a phone number, or of a name or email address. */
export function listClients(
    { database }: DataContext,
    { searchText, isArchived }: ClientFilter,
    { offset, limit }: Page,
): Promise<ClientListItem[]> {
    const phoneDigits = parsePhoneQuery(searchText);
    const conditions =
        phoneDigits === null
            ? normalizeSearchText(searchText)
                  .split(' ')
                  .map(
                      (token) =>
                          sql<boolean>`(instr(normalized_name, ${token}) OR instr(lower(email), ${token}) = 1)`,
                  )
            : [sql<boolean>`instr(phone_digits, ${phoneDigits})`];

    return database
        .selectFrom('client')
        .select(['id', 'firstName', 'lastName', LAST_DONE_VISIT_DATE.as('lastVisitDate')])
        .where('archived', '=', toSqlBoolean(isArchived))
        .where((builder) => builder.and(conditions))
        .orderBy('normalizedName')
        .limit(limit)
        .offset(offset)
        .execute();
}

export function countArchivedClients({ database }: DataContext): Promise<number> {
    return countRows(database.selectFrom('client').where('archived', '=', 1));
}
