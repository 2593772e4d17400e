import type { DataContext } from '../../database/dataContext';
import type { FormResponseTable } from '../../database/tables/forms';
import {
    isSignedResponse,
    type Answers,
    type FormResponse,
    type FormSignature,
    type SignedFormResponse,
} from './formResponse';
import type { Question } from './formTemplate';

function toSignature({
    signatureFileId: fileId,
    signedAt,
    signedUtcOffsetMinutes: utcOffsetMinutes,
    signerName,
    signerRelationship,
}: FormResponseTable): FormSignature | null {
    if (fileId === null || signedAt === null || utcOffsetMinutes === null || signerName === null) {
        return null;
    }
    return { fileId, signedAt, utcOffsetMinutes, signerName, signerRelationship };
}

/** Runs three queries, regardless of the number of responses. */
async function readResponses(
    { database }: DataContext,
    column: 'id' | 'clientId',
    values: readonly string[],
): Promise<FormResponse[]> {
    const matchingResponses = database.selectFrom('formResponse').where(column, 'in', values);
    const rows = await matchingResponses
        .selectAll()
        .orderBy('signedAt')
        // Descending alphabetical order is the order of FORM_KINDS.
        .orderBy('kind', 'desc')
        .orderBy('title')
        .execute();
    const flags = await database
        .selectFrom('formFlag')
        .selectAll()
        .where('responseId', 'in', matchingResponses.select('id'))
        .execute();
    const withdrawals = await database
        .selectFrom('consentWithdrawal')
        .selectAll()
        .where('responseId', 'in', matchingResponses.select('id'))
        .execute();

    return rows.map((row) => {
        const questions = JSON.parse(row.questions) as Question[];
        const responseFlags = flags.filter((flag) => flag.responseId === row.id);
        return {
            id: row.id,
            clientId: row.clientId,
            templateId: row.templateId,
            kind: row.kind,
            title: row.title,
            createdAt: row.createdAt,
            questions,
            answers: JSON.parse(row.answers) as Answers,
            signature: toSignature(row),
            flags: questions.flatMap((question) =>
                responseFlags.filter((flag) => flag.questionId === question.id),
            ),
            withdrawal: withdrawals.find(({ responseId }) => responseId === row.id) ?? null,
        };
    });
}

/** In the order of `responseIds`. An id without a response is skipped. */
export async function listResponsesById(
    context: DataContext,
    responseIds: readonly string[],
): Promise<FormResponse[]> {
    const responses = await readResponses(context, 'id', responseIds);
    return responseIds.flatMap((id) => responses.filter((response) => response.id === id));
}

export async function getResponse(context: DataContext, responseId: string): Promise<FormResponse> {
    const [response] = await readResponses(context, 'id', [responseId]);
    if (response === undefined) {
        throw new Error(`No form response has responseId ${responseId}.`);
    }
    return response;
}

/** Oldest first. */
export async function listSignedResponses(
    context: DataContext,
    clientId: string,
): Promise<SignedFormResponse[]> {
    return (await readResponses(context, 'clientId', [clientId])).filter(isSignedResponse);
}
