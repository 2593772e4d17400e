import type { DataContext } from '../../database/dataContext';
import type { ClientName } from '../clients/client';

export interface UnreviewedFlagSummary {
    flagCount: number;
    /** One of the responses that has an unreviewed flag. */
    responseId: string;
}

export interface ResponseToReview extends UnreviewedFlagSummary, ClientName {
    title: string;
}

/** Keyed by client id. A client without an unreviewed flag has no entry. */
export async function summarizeUnreviewedFlags(
    { database }: DataContext,
    clientIds: readonly string[],
): Promise<Record<string, UnreviewedFlagSummary>> {
    const rows = await database
        .selectFrom('formFlag')
        .select(({ fn }) => [
            'clientId',
            fn.countAll<number>().as('flagCount'),
            fn.min('responseId').as('responseId'),
        ])
        .where('clientId', 'in', clientIds)
        .where('reviewedAt', 'is', null)
        .groupBy('clientId')
        .execute();
    return Object.fromEntries(rows.map(({ clientId, ...summary }) => [clientId, summary]));
}

/** Newest first. Archived clients are omitted. */
export function listResponsesToReview(
    { database }: DataContext,
    limit: number,
): Promise<ResponseToReview[]> {
    const flagCounts = database
        .selectFrom('formFlag')
        .select(({ fn }) => ['responseId', fn.countAll<number>().as('flagCount')])
        .where('reviewedAt', 'is', null)
        .groupBy('responseId');
    return database
        .selectFrom(flagCounts.as('flagCounts'))
        .innerJoin('formResponse', 'formResponse.id', 'flagCounts.responseId')
        .innerJoin('client', 'client.id', 'formResponse.clientId')
        .select(['responseId', 'flagCount', 'title', 'firstName', 'lastName'])
        .where('client.archived', '=', 0)
        .orderBy('signedAt', 'desc')
        .limit(limit)
        .execute();
}
