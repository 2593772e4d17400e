import { TEST_SIGNATURE } from '../../../../test/factories/forms';
import { getDefaultSignatureValues, signatureFormSchema } from '../signatureFormSchema';

const GUARDIAN_VALUES = {
    isGuardian: true,
    clientName: 'Noah Feldman',
    guardianName: ' Rachel Feldman ',
    relationship: 'Mother',
    strokes: TEST_SIGNATURE.strokes,
};

describe('signatureFormSchema', () => {
    it.each([
        [true, { signerName: 'Rachel Feldman', signerRelationship: 'Mother' }],
        [false, { signerName: 'Noah Feldman', signerRelationship: null }],
    ])('selects the signer when isGuardian is %s', (isGuardian, expected) => {
        expect(signatureFormSchema.parse({ ...GUARDIAN_VALUES, isGuardian })).toMatchObject(
            expected,
        );
    });

    it.each(['guardianName', 'relationship'])('requires %s from a guardian', (name) => {
        const result = signatureFormSchema.safeParse({ ...GUARDIAN_VALUES, [name]: ' ' });

        expect(result.error?.issues).toMatchObject([{ path: [name] }]);
    });
});

describe('getDefaultSignatureValues', () => {
    it.each([
        ['2009-01-13', true],
        ['2009-01-12', false],
        [null, false],
    ])('for the birth date %s sets isGuardian to %s', (dob, expected) => {
        const client = { firstName: 'Noah', lastName: 'Feldman', dob };

        expect(getDefaultSignatureValues(client, '2027-01-12').isGuardian).toBe(expected);
    });
});
