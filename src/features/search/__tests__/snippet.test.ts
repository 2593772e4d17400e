import { parseSearchQuery } from '../searchQuery';
import { buildSnippet } from '../snippet';

function formatSnippet(text: string, searchText: string) {
    return buildSnippet(text, parseSearchQuery(searchText)!)
        .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
        .join('');
}

it.each([
    ['One headache,\ndown from three.', 'head', 'One [headache], down from three.'],
    ['Seen by Dr O’Brién.', 'obrien', 'Seen by Dr [O’Brién].'],
    ['(Restricted at L4-L5)', 'l4/5', '(Restricted at [L4]-[L5])'],
    ['a b c d e f neck g', 'neck', '…c d e f [neck] g'],
])('highlights "%s" for %s', (text, searchText, expectedSnippet) => {
    expect(formatSnippet(text, searchText)).toBe(expectedSnippet);
});

it('truncates a long text after 24 words', () => {
    expect(formatSnippet(`neck ${'x '.repeat(40)}`, 'neck')).toBe(`[neck] ${'x '.repeat(23)}…`);
});
