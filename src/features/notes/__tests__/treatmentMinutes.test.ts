import { treatmentMinutesSchema } from '../treatmentMinutes';

describe('treatmentMinutesSchema', () => {
    it.each([
        [' 50 ', 50],
        ['50 min', 50],
        ['', null],
    ])('parses %j', (minutes, expectedMinutes) => {
        expect(treatmentMinutesSchema.parse({ minutes })).toEqual({ minutes: expectedMinutes });
    });

    it.each(['0', '601', '1.5', '1h', '-5'])('rejects %j', (minutes) => {
        const { error } = treatmentMinutesSchema.safeParse({ minutes });

        expect(error?.issues[0]?.message).toBe('Enter whole minutes from 1 to 600.');
    });
});
