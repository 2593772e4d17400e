import {
    calculateLefsScore,
    calculatePsfsScore,
    isModifierAllowed,
    toGradeValue,
} from '../scoring';

/** `answerCount` answers that add up to `sum`, followed by unanswered items. */
function buildAnswers(answerCount: number, sum: number) {
    return Array.from({ length: 20 }, (_, index) =>
        index < answerCount ? Math.min(4, Math.max(0, sum - index * 4)) : null,
    );
}

describe('calculateLefsScore', () => {
    it.each([
        { answerCount: 20, sum: 80, expected: 80 },
        { answerCount: 20, sum: 37, expected: 37 },
        { answerCount: 20, sum: 0, expected: 0 },
        { answerCount: 19, sum: 40, expected: 42 },
        { answerCount: 18, sum: 45, expected: 50 },
        { answerCount: 16, sum: 34, expected: 43 },
        { answerCount: 16, sum: 64, expected: 80 },
        { answerCount: 15, sum: 60, expected: null },
        { answerCount: 0, sum: 0, expected: null },
    ])(
        'returns $expected for $answerCount answers that sum to $sum',
        ({ answerCount, sum, expected }) => {
            expect(calculateLefsScore(buildAnswers(answerCount, sum))).toBe(expected);
        },
    );
});

describe('calculatePsfsScore', () => {
    it.each([
        { ratings: [], expected: null },
        { ratings: [0], expected: 0 },
        { ratings: [3, 4, 4], expected: 3.7 },
        { ratings: [1, 2, 2, 4], expected: 2.3 },
        { ratings: [10, 10, 10, 10, 10], expected: 10 },
    ])('returns $expected for $ratings', ({ ratings, expected }) => {
        expect(calculatePsfsScore(ratings)).toBe(expected);
    });
});

describe('muscle grades', () => {
    it('orders 3+ below 4−', () => {
        expect(toGradeValue({ grade: 3, modifier: 'plus' })).toBeLessThan(
            toGradeValue({ grade: 4, modifier: 'minus' }),
        );
    });

    it.each([
        [null, 'plus', false],
        [0, 'minus', false],
        [1, 'plus', true],
        [5, 'minus', true],
        [5, 'plus', false],
    ] as const)('reports grade %p with modifier %p as allowed: %p', (grade, modifier, expected) => {
        expect(isModifierAllowed(grade, modifier)).toBe(expected);
    });
});
