import type { DataContext } from '../../database/dataContext';
import type { ClientName } from '../clients/client';

interface UnreviewedFlagSummary {
    flagCount: number;
    /** One of the responses that has an unreviewed flag. */
    responseId: string;
}

interface ResponseToReview extends UnreviewedFlagSummary, ClientName {
    title: string;
}

/** Resolves to null if the client has no unreviewed flag. */
export async function summarizeUnreviewedFlags(
    { database }: DataContext,
    clientId: string,
): Promise<UnreviewedFlagSummary | null> {
    const flags = await database
        .selectFrom('formFlag')
        .select('responseId')
        .where('clientId', '=', clientId)
        .where('reviewedAt', 'is', null)
        .execute();
    return flags[0] ? { responseId: flags[0].responseId, flagCount: flags.length } : null;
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
