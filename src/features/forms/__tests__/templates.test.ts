import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { createClientContext, createTestClient } from '../../../../test/factories/clients';
import {
    ALLERGY_QUESTION,
    createDraftResponse,
    createSignedResponse,
} from '../../../../test/factories/forms';
import { PROFESSIONS } from '../../../database/tables/core';
import type { TemplateContent } from '../formTemplate';
import { installDefaultTemplates } from '../installDefaultTemplates';
import { isSelectedByDefault, listSendableTemplates } from '../responseListRepository';
import { getResponse } from '../responseRepository';
import {
    templateFormSchema,
    toQuestionValues,
    toTemplateFormValues,
    type QuestionValues,
} from '../templateFormSchema';
import {
    getTemplate,
    listTemplates,
    setTemplateArchived,
    updateTemplate,
} from '../templateRepository';

const EDITED_CONTENT: TemplateContent = {
    kind: 'intake',
    title: 'Edited',
    isPreselected: false,
    questions: [{ ...ALLERGY_QUESTION, text: 'Edited?', contraFlagValues: [] }],
};

async function listDefaultSelection(context: TestContext, clientId: string) {
    const templates = await listSendableTemplates(context, clientId);
    return templates.filter(isSelectedByDefault).map(({ title }) => title);
}

describe('default templates', () => {
    it.each(PROFESSIONS)(
        'installs an intake, a history and two consents for %s',
        async (profession) => {
            const templates = await listTemplates(await createTestContext({ profession }));

            expect(templates.map(({ kind }) => kind)).toEqual([
                'intake',
                'history',
                'consent',
                'consent',
            ]);
        },
    );

    it('round-trips every default through templateFormSchema', async () => {
        const context = await createTestContext();
        for (const profession of PROFESSIONS) {
            await installDefaultTemplates(context, profession);
        }
        const templates = await listTemplates(context);

        const savedContents = templates.map((template) =>
            templateFormSchema.parse(toTemplateFormValues(template)),
        );

        expect(templates).toMatchObject(savedContents);
    });

    it('preselects the forms of the current profession after it changes', async () => {
        const context = await createTestContext({ profession: 'massage' });
        const client = await createTestClient(context);

        await installDefaultTemplates(context, 'chiro');

        expect(await listDefaultSelection(context, client.id)).toEqual([
            'Client intake',
            'Chiropractic health history',
            'Informed consent to chiropractic',
        ]);
    });

    it('keeps an edited default when the profession changes', async () => {
        const context = await createTestContext();
        const intakeId = (await listTemplates(context))[0]!.id;
        await updateTemplate(context, intakeId, EDITED_CONTENT);

        await installDefaultTemplates(context, 'physio');

        expect(await getTemplate(context, intakeId)).toMatchObject(EDITED_CONTENT);
        expect(await listTemplates(context)).toHaveLength(6);
    });
});

describe('a template with responses', () => {
    it.each([
        ['draft', createDraftResponse],
        ['signed', createSignedResponse],
    ])('is edited without changing a %s response', async (_status, createResponse) => {
        const context = await createTestContext();
        const response = await createResponse(context, (await createTestClient(context)).id);

        await updateTemplate(context, response.templateId, EDITED_CONTENT);

        expect(await getResponse(context, response.id)).toEqual(response);
    });

    it('is not preselected for a client who has signed it', async () => {
        const { context, client } = await createClientContext();

        const { title } = await createSignedResponse(context, client.id, { isPreselected: true });

        expect(await listDefaultSelection(context, client.id)).not.toContain(title);
    });

    it('is offered after archiving only to a client with a draft of it', async () => {
        const { context, client } = await createClientContext();
        const otherClient = await createTestClient(context, { firstName: 'Tom' });
        const { templateId, title } = await createDraftResponse(context, client.id, {
            isPreselected: true,
        });

        await setTemplateArchived(context, templateId, true);

        expect(await listDefaultSelection(context, client.id)).toContain(title);
        expect(await listDefaultSelection(context, otherClient.id)).not.toContain(title);
    });
});

describe('templateFormSchema', () => {
    function parseQuestion(changes: Partial<QuestionValues>) {
        const questions = [{ ...toQuestionValues(ALLERGY_QUESTION), ...changes }];
        return templateFormSchema.safeParse({ ...EDITED_CONTENT, questions });
    }

    function buildChoices(...labels: string[]) {
        return labels.map((label, index) => ({ label, isFlagged: index === 0 }));
    }

    it.each<[string, Partial<QuestionValues>]>([
        ['Enter the wording, or remove this question.', { text: ' ' }],
        [
            'Enter at least two choices.',
            { type: 'singleChoice', choices: buildChoices('Left', '') },
        ],
        [
            'This choice is already listed.',
            { type: 'multipleChoice', choices: buildChoices('Left', 'left ') },
        ],
    ])('reports "%s"', (expectedMessage, changes) => {
        expect(parseQuestion(changes).error?.issues).toMatchObject([{ message: expectedMessage }]);
    });

    it('drops blank choices and the settings of a previous type', () => {
        const result = parseQuestion({
            type: 'singleChoice',
            choices: buildChoices(' Left ', '', 'Right'),
            flaggedAnswer: 'yes',
            contactField: 'phone',
        });

        expect(result.data?.questions).toMatchObject([
            { choices: ['Left', 'Right'], contraFlagValues: ['Left'], contactField: null },
        ]);
    });
});
