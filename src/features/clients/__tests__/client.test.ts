import { parseFullName } from '../client';

describe('parseFullName', () => {
    it.each([
        ['Cher', 'Cher', ''],
        [' Mary  Ann Lee ', 'Mary Ann', 'Lee'],
        ['Okafor, Maya', 'Maya', 'Okafor'],
        ['Søren van der Berg', 'Søren', 'van der Berg'],
        ['Van Morrison', 'Van', 'Morrison'],
        ['John Smith, Jr.', 'John', 'Smith Jr.'],
        ['Smith, John III', 'John', 'Smith III'],
    ])('splits %j into %j and %j', (text, firstName, lastName) => {
        expect(parseFullName(text)).toEqual({ firstName, lastName });
    });
});
