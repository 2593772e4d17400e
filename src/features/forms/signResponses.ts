import dayjs from 'dayjs';

import type { DataContext } from '../../database/dataContext';
import { getDateFormatter } from '../../utils/dateFormatter';
import { getTimestamp, getToday } from '../../utils/dates';
import { encodeSignature, type SignatureStroke } from '../../utils/signature';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import { storeFiles } from '../file-storage/storedFiles';
import { listFlaggedQuestions, normalizeAnswers } from './answers';
import { buildAnswerSearchText } from './answerSearchText';
import { validateAnswers } from './answerValidation';
import type { Answers, FormResponse, FormSignature } from './formResponse';
import { getResponse } from './responseRepository';

export interface SignatureInput extends Pick<FormSignature, 'signerName' | 'signerRelationship'> {
    strokes: readonly SignatureStroke[];
}

interface SigningRequest extends SignatureInput {
    clientId: string;
    answersByResponseId: Record<string, Answers>;
}

async function insertFlags(
    { database, services }: DataContext,
    { id: responseId, clientId, questions, answers }: FormResponse,
): Promise<void> {
    const rows = listFlaggedQuestions(questions, answers).map((question) => ({
        id: services.cryptography.createUuid(),
        responseId,
        clientId,
        questionId: question.id,
    }));
    if (rows.length > 0) {
        await database.insertInto('formFlag').values(rows).execute();
    }
}

async function signResponse(
    context: DataContext,
    response: FormResponse,
    signature: FormSignature,
): Promise<void> {
    const { id, clientId, questions } = response;
    const formatter = getDateFormatter(context.services.locale);
    const dateFormat = formatter.numericDateFormat;
    const today = getToday(context.services.clock);
    const errors = validateAnswers(questions, response.answers, { dateFormat, today });
    if (errors.size > 0) {
        throw new Error(`responseId ${id} has ${errors.size} missing or invalid answers.`);
    }

    const answers = normalizeAnswers(questions, response.answers, dateFormat);
    await context.database
        .updateTable('formResponse')
        .set({
            status: 'signed',
            answers: JSON.stringify(answers),
            searchText: buildAnswerSearchText(questions, answers, formatter),
            signatureFileId: signature.fileId,
            signedAt: signature.signedAt,
            signedUtcOffsetMinutes: signature.utcOffsetMinutes,
            signerName: signature.signerName,
            signerRelationship: signature.signerRelationship,
        })
        .where('id', '=', id)
        .execute();
    await insertFlags(context, response);
    await recordAuditEvent(context, { type: 'formSigned', clientId, recordId: id });
}

/** Signs one client's drafts with one signature, in one transaction. */
export async function signResponses(
    context: DataContext,
    { clientId, answersByResponseId, strokes, signerName, signerRelationship }: SigningRequest,
): Promise<void> {
    const fileId = context.services.cryptography.createUuid();
    const file = { ...encodeSignature(strokes), id: fileId, clientId };
    const signedAt = getTimestamp(context.services.clock);
    const utcOffsetMinutes = dayjs(signedAt).utcOffset();
    const signature = { fileId, signedAt, utcOffsetMinutes, signerName, signerRelationship };

    await storeFiles(context, [file], async (transactionContext) => {
        for (const [responseId, answers] of Object.entries(answersByResponseId)) {
            const draft = await getResponse(transactionContext, responseId);
            if (draft.clientId !== clientId) {
                throw new Error(
                    `responseId ${responseId} does not belong to clientId ${clientId}.`,
                );
            }
            await signResponse(transactionContext, { ...draft, answers }, signature);
        }
    });
}
