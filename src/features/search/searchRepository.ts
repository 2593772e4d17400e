import type { RawBuilder } from 'kysely';

import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { IS_ENTERED_IN_ERROR } from '../../database/noteConditions';
import type { Database } from '../../database/schema';
import type { ClientTable } from '../../database/tables/core';
import type { SearchableTableName } from '../../database/tables/search';
import { toCalendarDate } from '../../utils/dates';
import { formatClientName } from '../clients/client';
import { listFilledSections } from '../notes/noteFormats';
import { parseNoteFields } from '../notes/noteRow';
import { buildMatchExpression, parseSearchQuery, type SearchQuery } from './searchQuery';
import {
    SEARCH_GROUP_NAMES,
    type SearchGroup,
    type SearchGroupName,
    type SearchResult,
} from './searchResult';
import { buildSnippet, hasMatch, type TextSegment } from './snippet';

const DEFAULT_RESULT_LIMIT = 4;
const FIELD_SEPARATOR = ' · ';

export type ResultLimits = Partial<Record<SearchGroupName, number>>;

interface SearchRequest {
    query: SearchQuery;
    limit: number;
}

/** A subquery for the ids of the newest matching records. */
function selectMatchingIds(
    tableName: SearchableTableName,
    { query, limit }: SearchRequest,
): RawBuilder<string> {
    const index = sql.table(`search_${tableName}`);
    return sql`(
        SELECT record_id FROM ${sql.table(`search_${tableName}_position`)} WHERE position IN (
            SELECT rowid FROM ${index} WHERE ${index} MATCH ${buildMatchExpression(query)}
            ORDER BY rowid DESC LIMIT ${limit}
        )
    )`;
}

function buildClientSnippet(client: ClientTable, query: SearchQuery): TextSegment[] {
    if (client.phone && query.phoneDigits && client.phoneDigits?.includes(query.phoneDigits)) {
        return [{ text: client.phone, isMatch: true }];
    }
    const { alert, email, address, emergencyContact, insuranceMemberId } = client;
    const snippets = [alert, email, address, emergencyContact, insuranceMemberId].map((text) =>
        buildSnippet(text ?? '', query),
    );
    return snippets.find(hasMatch) ?? [];
}

async function searchClients(database: Database, request: SearchRequest): Promise<SearchResult[]> {
    const rows = await database
        .selectFrom('client')
        .selectAll()
        .where((builder) => {
            const { phoneDigits } = request.query;
            const matchesText = builder('id', 'in', selectMatchingIds('client', request));
            return phoneDigits === null
                ? matchesText
                : matchesText.or(sql<boolean>`instr(phone_digits, ${phoneDigits})`);
        })
        .orderBy('createdAt', 'desc')
        .limit(request.limit)
        .execute();
    return rows.map((row) => ({
        targetId: row.id,
        clientName: formatClientName(row),
        date: null,
        status: row.archived ? 'archived' : null,
        snippet: buildClientSnippet(row, request.query),
    }));
}

async function searchNotes(database: Database, request: SearchRequest): Promise<SearchResult[]> {
    const rows = await database
        .selectFrom('note')
        .innerJoin('client', 'client.id', 'note.clientId')
        .selectAll('note')
        .select(['firstName', 'lastName', IS_ENTERED_IN_ERROR.as('isEnteredInError')])
        .where('note.id', 'in', selectMatchingIds('note', request))
        .orderBy('visitDate', 'desc')
        .orderBy('note.updatedAt', 'desc')
        .execute();
    return rows.map((row) => {
        const fields = parseNoteFields(row);
        const sectionTexts = listFilledSections(fields).map((section) => section.text);
        const chipLabels = [...fields.techniques, ...fields.areas, ...fields.homeCare];
        const text = [...sectionTexts, chipLabels.join(FIELD_SEPARATOR)].join(' ');
        const signedStatus = row.isEnteredInError ? 'enteredInError' : null;
        return {
            targetId: row.id,
            clientName: formatClientName(row),
            date: row.visitDate,
            status: row.status === 'draft' ? 'draft' : signedStatus,
            snippet: buildSnippet(text, request.query),
        };
    });
}

async function searchAddenda(database: Database, request: SearchRequest): Promise<SearchResult[]> {
    const rows = await database
        .selectFrom('addendum')
        .innerJoin('client', 'client.id', 'addendum.clientId')
        .select(['noteId', 'text', 'addendum.createdAt', 'firstName', 'lastName'])
        .where('addendum.id', 'in', selectMatchingIds('addendum', request))
        .orderBy('addendum.createdAt', 'desc')
        .execute();
    return rows.map((row) => ({
        targetId: row.noteId,
        clientName: formatClientName(row),
        date: toCalendarDate(row.createdAt),
        status: null,
        snippet: buildSnippet(row.text, request.query),
    }));
}

async function searchForms(database: Database, request: SearchRequest): Promise<SearchResult[]> {
    const rows = await database
        .selectFrom('formResponse')
        .innerJoin('client', 'client.id', 'formResponse.clientId')
        .select(['formResponse.id', 'searchText', 'signedAt', 'firstName', 'lastName'])
        .where('formResponse.id', 'in', selectMatchingIds('form_response', request))
        .orderBy('signedAt', 'desc')
        .execute();
    return rows.map((row) => ({
        targetId: row.id,
        clientName: formatClientName(row),
        date: row.signedAt && toCalendarDate(row.signedAt),
        status: null,
        snippet: buildSnippet(row.searchText.replaceAll('\n', FIELD_SEPARATOR), request.query),
    }));
}

const SEARCH_FUNCTIONS = {
    clients: searchClients,
    notes: searchNotes,
    addenda: searchAddenda,
    forms: searchForms,
};

/** Returns the groups that have results, each newest first. */
export async function searchRecords(
    { database }: DataContext,
    searchText: string,
    limits: ResultLimits = {},
): Promise<SearchGroup[]> {
    const query = parseSearchQuery(searchText);
    if (query === null) {
        return [];
    }
    const groups = await Promise.all(
        SEARCH_GROUP_NAMES.map(async (name) => {
            const limit = limits[name] ?? DEFAULT_RESULT_LIMIT;
            const results = await SEARCH_FUNCTIONS[name](database, { query, limit: limit + 1 });
            return { name, results: results.slice(0, limit), hasMore: results.length > limit };
        }),
    );
    return groups.filter((group) => group.results.length > 0);
}
