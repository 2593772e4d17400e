import { expandAbbreviation, insertPhrase, revertExpansion, type TextEdit } from '../textEdits';

const RULES = [
    { short: 'ROM', expansion: 'range of motion' },
    { short: 'c/o', expansion: 'complains of' },
    { short: 'b.i.d.', expansion: 'twice a day' },
    { short: "pt's", expansion: 'the client’s' },
    { short: 'hx', expansion: 'history' },
];

/** "|" marks the cursor. */
function formatEdit(edit: TextEdit | null) {
    return edit && `${edit.text.slice(0, edit.cursorIndex)}|${edit.text.slice(edit.cursorIndex)}`;
}

function typeSpace(textWithCursor: string) {
    return expandAbbreviation(
        textWithCursor.replace('|', ''),
        textWithCursor.replace('|', ' '),
        RULES,
    );
}

describe('expandAbbreviation', () => {
    it.each([
        ['ROM|', 'range of motion |'],
        ['Full ROM|', 'Full range of motion |'],
        ['Full ROM|today', 'Full range of motion |today'],
        ['Full ROM| today', 'Full range of motion | today'],
        ['Neck\nc/o|', 'Neck\ncomplains of |'],
        ['(ROM),|', '(range of motion), |'],
        ['b.i.d.|', 'twice a day |'],
        ['pt’s|', 'the client’s |'],
        ['😀 hx|', '😀 history |'],
    ])('expands %j on a space', (text, expectedText) => {
        expect(formatEdit(typeSpace(text))).toBe(expectedText);
    });

    it.each(['rom|', 'FROM|', 'RO|M', '|'])('does not expand %j', (text) => {
        expect(typeSpace(text)).toBeNull();
    });

    it('expands an abbreviation that autocorrect replaced on the same space', () => {
        expect(formatEdit(expandAbbreviation('No hx', 'No he ', RULES))).toBe('No history |');
    });

    it.each([
        ['a paste', 'Full ', 'Full ROM '],
        ['a paste over the abbreviation', 'ROM', 'two words '],
        ['an accepted suggestion', 'ROM', 'Romberg '],
        ['a deletion', 'ROM x', 'ROM '],
        ['the deletion of the abbreviation', 'Full ROM', 'Full '],
    ])('ignores %s', (_description, previousText, text) => {
        expect(expandAbbreviation(previousText, text, RULES)).toBeNull();
    });
});

describe('revertExpansion', () => {
    it('restores the abbreviation on backspace', () => {
        const edit = revertExpansion(typeSpace('Full ROM|today')!, 'Full range of motiontoday');

        expect(formatEdit(edit)).toBe('Full ROM |today');
    });

    it('ignores any other edit', () => {
        expect(revertExpansion(typeSpace('ROM|')!, 'range of motion i')).toBeNull();
    });
});

describe('insertPhrase', () => {
    it.each([
        ['', 0, 0, 'no change |'],
        ['Reports', 7, 7, 'Reports no change |'],
        ['Reports today', 7, 7, 'Reports no change |today'],
        ['Reports pain.', 8, 12, 'Reports no change|.'],
        ['Neck\n', 5, 5, 'Neck\nno change |'],
    ])('inserts into %j at %i to %i', (text, start, end, expectedText) => {
        expect(formatEdit(insertPhrase(text, { start, end }, 'no change'))).toBe(expectedText);
    });
});
