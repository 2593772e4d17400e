import type { Insertable } from 'kysely';

import { toSqlBoolean } from '../../database/columnTypes';
import { runInTransaction, type DataContext } from '../../database/dataContext';
import type { ClientTable } from '../../database/tables/core';
import type { Services } from '../../services/services';
import { getTimestamp } from '../../utils/dates';
import { extractDigits, normalizeSearchText } from '../../utils/searchText';
import { formatClientName, type Client, type ClientDetails, type ClientName } from './client';

export type NewClient = ClientName & Partial<ClientDetails & Pick<Client, 'importedLastVisitDate'>>;

function toClient({
    normalizedName: _normalizedName,
    phoneDigits: _phoneDigits,
    archived,
    ...columns
}: ClientTable): Client {
    return { ...columns, isArchived: archived === 1 };
}

function deriveSearchColumns(
    details: NewClient,
): Pick<ClientTable, 'normalizedName' | 'phoneDigits'> {
    return {
        normalizedName: normalizeSearchText(formatClientName(details)),
        phoneDigits: details.phone ? extractDigits(details.phone) : null,
    };
}

export function buildClientRow(services: Services, details: NewClient): Insertable<ClientTable> {
    const timestamp = getTimestamp(services.clock);
    return {
        ...details,
        ...deriveSearchColumns(details),
        id: services.cryptography.createUuid(),
        archived: 0,
        createdAt: timestamp,
        updatedAt: timestamp,
    };
}

export async function createClient(context: DataContext, details: NewClient): Promise<Client> {
    const row = await context.database
        .insertInto('client')
        .values(buildClientRow(context.services, details))
        .returningAll()
        .executeTakeFirstOrThrow();
    return toClient(row);
}

/** Resolves to null if the client has been deleted. */
export async function findClient(context: DataContext, clientId: string): Promise<Client | null> {
    const row = await context.database
        .selectFrom('client')
        .selectAll()
        .where('id', '=', clientId)
        .executeTakeFirst();
    return row ? toClient(row) : null;
}

export async function getClient(context: DataContext, clientId: string): Promise<Client> {
    const client = await findClient(context, clientId);
    if (client === null) {
        throw new Error(`No client has clientId ${clientId}.`);
    }
    return client;
}

export function updateClient(
    context: DataContext,
    clientId: string,
    changes: Partial<ClientDetails>,
): Promise<Client> {
    return runInTransaction(context, async (transactionContext) => {
        const updatedAt = getTimestamp(context.services.clock);
        const client = {
            ...(await getClient(transactionContext, clientId)),
            ...changes,
            updatedAt,
        };
        await transactionContext.database
            .updateTable('client')
            .set({ ...changes, ...deriveSearchColumns(client), updatedAt })
            .where('id', '=', clientId)
            .execute();
        return client;
    });
}

export async function setClientArchived(
    { database, services }: DataContext,
    clientId: string,
    isArchived: boolean,
): Promise<void> {
    await database
        .updateTable('client')
        .set({ archived: toSqlBoolean(isArchived), updatedAt: getTimestamp(services.clock) })
        .where('id', '=', clientId)
        .execute();
}

/** Finds another client with the same name, unless their dates of birth are known to differ. */
export async function findLikelyDuplicate(
    { database }: DataContext,
    details: NewClient,
    ownClientId?: string,
): Promise<Client | null> {
    const rows = await database
        .selectFrom('client')
        .selectAll()
        .where('normalizedName', '=', deriveSearchColumns(details).normalizedName)
        .execute();
    const duplicate = rows.find(
        (row) => row.id !== ownClientId && (!row.dob || !details.dob || row.dob === details.dob),
    );
    return duplicate ? toClient(duplicate) : null;
}
