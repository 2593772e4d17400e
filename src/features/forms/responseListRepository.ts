import type { JsonText } from '../../database/columnTypes';
import { countRows } from '../../database/countRows';
import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import type { Page } from '../../database/page';
import type { FormResponseTable } from '../../database/tables/forms';
import type { CalendarDate, Timestamp } from '../../utils/dates';
import { listFlaggedQuestions } from './answers';
import type { Answers } from './formResponse';
import type { FormTemplate, Question } from './formTemplate';
import { listTemplates } from './templateRepository';

export interface ResponseListItem extends Pick<
    FormResponseTable,
    'id' | 'kind' | 'title' | 'createdAt' | 'signedAt'
> {
    flagCount: number;
    unreviewedFlagCount: number;
    /** Flagged answers in a draft, which become flags when it is signed. */
    draftFlagCount: number;
    withdrawalDate: CalendarDate | null;
}

export interface SendableTemplate extends FormTemplate {
    /** Null if the template was never signed, or if its latest signed response was withdrawn. */
    lastSignedAt: Timestamp | null;
    hasDraft: boolean;
}

/** Drafts first, then newest first. */
export async function listClientResponses(
    { database }: DataContext,
    clientId: string,
    { offset, limit }: Page,
): Promise<ResponseListItem[]> {
    const rows = await database
        .selectFrom('formResponse as response')
        .leftJoin('consentWithdrawal as withdrawal', 'withdrawal.responseId', 'response.id')
        .leftJoin('formFlag as flag', 'flag.responseId', 'response.id')
        .select([
            'response.id',
            'kind',
            'title',
            'response.createdAt',
            'signedAt',
            'withdrawalDate',
        ])
        .select([
            sql<JsonText>`iif(status = 'draft', questions, '[]')`.as('draftQuestions'),
            sql<JsonText>`iif(status = 'draft', answers, '{}')`.as('draftAnswers'),
            sql<number>`count(flag.id)`.as('flagCount'),
            sql<number>`count(flag.id) - count(flag.reviewed_at)`.as('unreviewedFlagCount'),
        ])
        .where('response.clientId', '=', clientId)
        .groupBy('response.id')
        .orderBy('signedAt', (order) => order.desc().nullsFirst())
        .orderBy('kind', 'desc')
        .orderBy('title')
        .limit(limit)
        .offset(offset)
        .execute();
    return rows.map(({ draftQuestions, draftAnswers, ...columns }) => ({
        ...columns,
        draftFlagCount: listFlaggedQuestions(
            JSON.parse(draftQuestions) as Question[],
            JSON.parse(draftAnswers) as Answers,
        ).length,
    }));
}

export function countClientResponses({ database }: DataContext, clientId: string): Promise<number> {
    return countRows(database.selectFrom('formResponse').where('clientId', '=', clientId));
}

/** The active templates, and any archived one that the client has left unfinished. */
export async function listSendableTemplates(
    context: DataContext,
    clientId: string,
): Promise<SendableTemplate[]> {
    const responses = await context.database
        .selectFrom('formResponse as response')
        .leftJoin('consentWithdrawal as withdrawal', 'withdrawal.responseId', 'response.id')
        .select(['templateId', 'signedAt', 'withdrawalDate'])
        .where('response.clientId', '=', clientId)
        .orderBy('signedAt', (order) => order.desc().nullsLast())
        .execute();
    return (await listTemplates(context))
        .map((template) => {
            const templateResponses = responses.filter(
                ({ templateId }) => templateId === template.id,
            );
            const [latestResponse] = templateResponses;
            return {
                ...template,
                lastSignedAt:
                    latestResponse?.withdrawalDate === null ? latestResponse.signedAt : null,
                hasDraft: templateResponses.some(({ signedAt }) => signedAt === null),
            };
        })
        .filter((template) => !template.isArchived || template.hasDraft);
}

export function isSelectedByDefault(template: SendableTemplate): boolean {
    return template.hasDraft || (template.isPreselected && template.lastSignedAt === null);
}
