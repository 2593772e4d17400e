import type { DataContext } from '../../database/dataContext';
import { getDateFormatter } from '../../utils/dateFormatter';
import { getTimestamp } from '../../utils/dates';
import { getClient } from '../clients/clientRepository';
import { prefillContactAnswers } from './contactDetails';
import type { Answers } from './formResponse';
import { getTemplate } from './templateRepository';

/** Resolves to the id of the client's draft. A new draft takes a snapshot of the template. */
export async function findOrCreateDraftResponse(
    context: DataContext,
    clientId: string,
    templateId: string,
): Promise<string> {
    const { database, services } = context;
    const existingDraft = await database
        .selectFrom('formResponse')
        .select('id')
        .where((builder) => builder.and({ clientId, templateId, status: 'draft' }))
        .executeTakeFirst();
    if (existingDraft) {
        return existingDraft.id;
    }

    const { kind, title, questions } = await getTemplate(context, templateId);
    const client = await getClient(context, clientId);
    const { numericDateFormat } = getDateFormatter(services.locale);
    const id = services.cryptography.createUuid();
    await database
        .insertInto('formResponse')
        .values({
            id,
            clientId,
            templateId,
            kind,
            title,
            status: 'draft',
            createdAt: getTimestamp(services.clock),
            searchText: '',
            answers: JSON.stringify(prefillContactAnswers(questions, client, numericDateFormat)),
            questions: JSON.stringify(questions),
        })
        .execute();
    return id;
}

export async function saveDraftAnswers(
    { database }: DataContext,
    responseId: string,
    answers: Answers,
): Promise<void> {
    await database
        .updateTable('formResponse')
        .set({ answers: JSON.stringify(answers) })
        .where('id', '=', responseId)
        .execute();
}

export async function deleteDraftResponse(
    { database }: DataContext,
    responseId: string,
): Promise<void> {
    await database.deleteFrom('formResponse').where('id', '=', responseId).execute();
}
