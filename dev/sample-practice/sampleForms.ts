import dayjs from 'dayjs';

import { formatClientName } from '../../src/features/clients/client';
import { findOrCreateDraftResponse } from '../../src/features/forms/draftRepository';
import type { Answer, Answers, FormResponse } from '../../src/features/forms/formResponse';
import type { FormTemplate, Question } from '../../src/features/forms/formTemplate';
import { getResponse, listSignedResponses } from '../../src/features/forms/responseRepository';
import { markFlagReviewed } from '../../src/features/forms/reviewRepository';
import { signResponses } from '../../src/features/forms/signResponses';
import { listTemplates } from '../../src/features/forms/templateRepository';
import type { SignatureStroke } from '../../src/utils/signature';
import { SAMPLE_CLIENTS, type SampleClientKey } from './sampleClients';
import { createBackdatedContext, type SamplePractice, type SampleVisit } from './samplePractice';

interface SampleSubmission {
    /** Defaults to a health history and a consent. */
    kinds?: FormTemplate['kind'][];
    /** Keyed by question id. A yes/no question with text is answered "yes". */
    texts?: Record<string, string>;
    /** Keyed by question id. A flag without a comment stays unreviewed. */
    reviewComments?: Record<string, string>;
    guardian?: { name: string; relationship: string };
}

const SUBMISSIONS: Partial<Record<SampleClientKey, SampleSubmission>> = {
    maya: {
        texts: { oilAllergy: 'Almonds and walnuts', medications: 'Ibuprofen now and then' },
        reviewComments: { oilAllergy: 'Hives on contact. Grapeseed oil only.' },
    },
    tom: {
        kinds: ['intake', 'history', 'consent'],
        texts: {
            visitReason: 'My lower back went while I was lifting a cabinet.',
            occupation: 'Furniture maker, weekend cyclist',
            phone: '(503) 555-0181',
            emergencyContact: 'Karin Lindqvist, (503) 555-0119',
        },
    },
    siobhan: {
        texts: { pregnancy: '20 weeks' },
        reviewComments: { pregnancy: 'Midwife is happy for her to have massage. Side-lying.' },
    },
    harold: {
        texts: {
            bloodThinners: 'Warfarin, 5 mg a day',
            implant: 'Left knee replaced in 2019',
            medications: 'Warfarin, vitamin D',
        },
        reviewComments: { bloodThinners: 'Checked monthly by his doctor. Light pressure only.' },
    },
    noah: { guardian: { name: 'Rachel Feldman', relationship: 'Mother' } },
};

/** One looped stroke per word. The letters determine the height of the loops. */
export function generateSignature(name: string): SignatureStroke[] {
    const letterWidth = 480 / name.length;
    return name.split(' ').map((word) =>
        [...word].flatMap((letter, index) => {
            const x = 60 + (name.indexOf(word) + index) * letterWidth;
            const height = /[A-Zbdfhklt]/.test(letter) ? 120 : 25 + (letter.charCodeAt(0) % 5) * 8;
            const baseline = 230 - x / 20;
            return [
                { x, y: baseline },
                { x: x + letterWidth * 0.7 + height / 4, y: baseline - height * 0.7 },
                { x: x + letterWidth * 0.4 + height / 4, y: baseline - height },
                { x: x + letterWidth * 0.4, y: baseline - height * 0.3 },
            ];
        }),
    );
}

function buildAnswer(question: Question, text = ''): Answer {
    if (question.type === 'yesNo') {
        return { values: [text === '' ? 'no' : 'yes'], text };
    }
    return { values: question.type === 'statement' ? ['accepted'] : [], text };
}

function buildAnswers(
    { questions, answers }: FormResponse,
    texts: Record<string, string>,
): Answers {
    return Object.fromEntries(
        questions.map((question) => [
            question.id,
            buildAnswer(question, texts[question.id] ?? answers[question.id]?.text),
        ]),
    );
}

async function addSubmission(
    practice: SamplePractice,
    templates: FormTemplate[],
    { clientKey, clientId, start }: SampleVisit,
): Promise<void> {
    const {
        kinds = ['history', 'consent'],
        texts = {},
        reviewComments = {},
        guardian,
    } = SUBMISSIONS[clientKey] ?? {};
    const context = createBackdatedContext(
        practice.context,
        dayjs(start).subtract(8, 'minute').toDate(),
    );

    const answersByResponseId: Record<string, Answers> = {};
    for (const template of templates.filter(({ kind }) => kinds.includes(kind))) {
        const responseId = await findOrCreateDraftResponse(context, clientId, template.id);
        answersByResponseId[responseId] = buildAnswers(
            await getResponse(context, responseId),
            texts,
        );
    }
    const signerName = guardian?.name ?? formatClientName(SAMPLE_CLIENTS[clientKey].details);
    await signResponses(context, {
        clientId,
        answersByResponseId,
        signerName,
        signerRelationship: guardian?.relationship ?? null,
        strokes: generateSignature(signerName),
    });

    const responses = await listSignedResponses(context, clientId);
    for (const flag of responses.flatMap((response) => response.flags)) {
        const comment = reviewComments[flag.questionId];
        if (comment !== undefined) {
            await markFlagReviewed(createBackdatedContext(context, start), flag.id, comment);
        }
    }
}

/** Every client whose first visit is in the past signed their forms just before it. */
export async function addSampleForms(practice: SamplePractice): Promise<void> {
    const templates = (await listTemplates(practice.context)).filter(
        (template) => template.isPreselected,
    );
    for (const visit of practice.visits) {
        if (visit.visitIndex === 0 && visit.dayOffset < 0) {
            await addSubmission(practice, templates, visit);
        }
    }
}
