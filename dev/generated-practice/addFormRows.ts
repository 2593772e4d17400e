import { storeFiles } from '../../src/features/file-storage/storedFiles';
import { listFlaggedQuestions } from '../../src/features/forms/answers';
import { buildAnswerSearchText } from '../../src/features/forms/answerSearchText';
import type { Answer } from '../../src/features/forms/formResponse';
import type { Question } from '../../src/features/forms/formTemplate';
import { formatClientName } from '../../src/features/clients/client';
import { getDateFormatter } from '../../src/utils/dateFormatter';
import { encodeSignature } from '../../src/utils/signature';
import { generateSignature } from '../sample-practice/sampleForms';
import { generateSentences } from './generateText';
import type { GeneratedVisit, GeneratorContext } from './generatorContext';
import type { Random } from './random';

const YES_PROBABILITY = 0.05;
const REVIEW_PROBABILITY = 0.98;

function generateAnswer(random: Random, question: Question, visit: GeneratedVisit): Answer {
    switch (question.type) {
        case 'yesNo':
            return { values: [random.generateBoolean(YES_PROBABILITY) ? 'yes' : 'no'], text: '' };
        case 'statement':
            return { values: ['accepted'], text: '' };
        case 'singleChoice':
        case 'multipleChoice':
            return { values: [random.selectItem(question.choices)], text: '' };
        case 'date':
            return { values: [], text: visit.date };
        default:
            return { values: [], text: generateSentences(random, 1) };
    }
}

/** A signed health history and consent, with one signature file. */
export async function addFormRows(context: GeneratorContext, visit: GeneratedVisit): Promise<void> {
    const { random, rows, services } = context;
    const { client, start } = visit;
    const clientId = client.id;
    const signerName = formatClientName(client);
    const signatureFileId = random.generateUuid();
    const file = {
        ...encodeSignature(generateSignature(signerName)),
        id: signatureFileId,
        clientId,
    };
    await storeFiles(context, [file], () => Promise.resolve());

    const templates = context.templates.filter(
        ({ kind, isPreselected }) => isPreselected && kind !== 'intake',
    );
    for (const { id: templateId, kind, title, questions } of templates) {
        const id = random.generateUuid();
        const answers = Object.fromEntries(
            questions.map((question) => [question.id, generateAnswer(random, question, visit)]),
        );
        rows.formResponse.push({
            id,
            clientId,
            templateId,
            kind,
            title,
            status: 'signed',
            createdAt: start,
            signedAt: start,
            signedUtcOffsetMinutes: visit.utcOffsetMinutes,
            signerName,
            signatureFileId,
            searchText: buildAnswerSearchText(
                questions,
                answers,
                getDateFormatter(services.locale),
            ),
            answers: JSON.stringify(answers),
            questions: JSON.stringify(questions),
        });
        rows.auditEvent.push({ type: 'formSigned', clientId, recordId: id, occurredAt: start });
        for (const question of listFlaggedQuestions(questions, answers)) {
            rows.formFlag.push({
                id: random.generateUuid(),
                responseId: id,
                clientId,
                questionId: question.id,
                reviewedAt: random.generateBoolean(REVIEW_PROBABILITY) ? start : null,
            });
        }
    }
}
