import type { DataContext } from '../../src/database/dataContext';
import { findOrCreateDraftResponse } from '../../src/features/forms/draftRepository';
import type { Answers, SignedFormResponse } from '../../src/features/forms/formResponse';
import { buildQuestion, type TemplateContent } from '../../src/features/forms/formTemplate';
import { getResponse } from '../../src/features/forms/responseRepository';
import { signResponses, type SignatureInput } from '../../src/features/forms/signResponses';
import { createTemplate } from '../../src/features/forms/templateRepository';

export const TEST_SIGNATURE: SignatureInput = {
    strokes: [
        [
            { x: 60, y: 200 },
            { x: 140, y: 80 },
            { x: 220, y: 210 },
            { x: 420, y: 150 },
        ],
    ],
    signerName: 'Maya Okafor',
    signerRelationship: null,
};

export const ALLERGY_QUESTION = buildQuestion({
    id: 'allergy',
    type: 'yesNo',
    text: 'Any allergy to oils, nuts or latex?',
    isRequired: true,
    contraFlagValues: ['yes'],
});

const BLOOD_THINNER_QUESTION = {
    ...ALLERGY_QUESTION,
    id: 'bloodThinners',
    text: 'Do you take blood thinners?',
};

/** Raises one flag, on ALLERGY_QUESTION. */
export const TEST_ANSWERS: Answers = {
    bloodThinners: { values: ['no'], text: '' },
    allergy: { values: ['yes'], text: 'Almonds and walnuts' },
};

export function createTestTemplate(context: DataContext, content: Partial<TemplateContent> = {}) {
    return createTemplate(context, {
        kind: 'history',
        title: 'Health screening',
        isPreselected: false,
        questions: [BLOOD_THINNER_QUESTION, ALLERGY_QUESTION],
        ...content,
    });
}

export async function createDraftResponse(
    context: DataContext,
    clientId: string,
    content: Partial<TemplateContent> = {},
) {
    const template = await createTestTemplate(context, content);
    return getResponse(context, await findOrCreateDraftResponse(context, clientId, template.id));
}

interface SignedResponseOptions extends Partial<TemplateContent> {
    answers?: Answers;
    signature?: Partial<SignatureInput>;
}

/** By default, a health history with one unreviewed flag. */
export async function createSignedResponse(
    context: DataContext,
    clientId: string,
    { answers = TEST_ANSWERS, signature, ...content }: SignedResponseOptions = {},
) {
    const { id } = await createDraftResponse(context, clientId, content);
    await signResponses(context, {
        ...TEST_SIGNATURE,
        ...signature,
        clientId,
        answersByResponseId: { [id]: answers },
    });
    return (await getResponse(context, id)) as SignedFormResponse;
}
