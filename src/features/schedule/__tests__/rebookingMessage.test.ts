import { buildRebookingMessage, rebookingTemplateSchema } from '../rebookingMessage';

const PRACTICE = { name: 'Harbour & Co', practitionerName: 'Dana' };

describe('buildRebookingMessage', () => {
    it.each([
        ['Hi {name}, it’s {me} at {practice}.', 'Maya', 'Hi Maya, it’s Dana at Harbour & Co.'],
        ['Hi { Name } {{name}}', 'Maya', 'Hi Maya Maya'],
        ['Hi {name}', '', 'Hi Okafor'],
        ['Hi {name}', '$& {me}', 'Hi $& {me}'],
    ])('fills %j for the first name %j', (template, firstName, expectedMessage) => {
        const client = { firstName, lastName: 'Okafor' };

        expect(buildRebookingMessage(template, client, PRACTICE)).toBe(expectedMessage);
    });
});

describe('rebookingTemplateSchema', () => {
    it.each([
        [' ', 'Write a message, or restore the default.'],
        ['Hi {client}', 'Only {name}, {me} and {practice} can go in curly brackets.'],
        ['Hi {name', 'Only {name}, {me} and {practice} can go in curly brackets.'],
    ])('rejects %j', (template, message) => {
        expect(rebookingTemplateSchema.safeParse(template).error?.issues).toMatchObject([
            { message },
        ]);
    });
});
