import type { NumericDateFormat } from '../../../utils/numericDate';
import {
    createClientFormSchema,
    toClientFormValues,
    type ClientFormValues,
} from '../clientFormSchema';

function parseForm(
    values: Partial<ClientFormValues>,
    dateFormat: NumericDateFormat = 'MM/DD/YYYY',
) {
    const defaults = toClientFormValues({ firstName: 'Maya' }, dateFormat);
    return createClientFormSchema(dateFormat, '2027-01-12').safeParse({ ...defaults, ...values });
}

it.each([
    ['03/04/1985', 'MM/DD/YYYY', '1985-03-04'],
    ['3.4.1985', 'DD/MM/YYYY', '1985-04-03'],
    ['1985-03-04', 'DD/MM/YYYY', '1985-03-04'],
] as const)('reads the date of birth %s as %s', (dob, dateFormat, expectedDate) => {
    expect(parseForm({ dob }, dateFormat).data?.dob).toBe(expectedDate);
});

it('stores a blank field as null', () => {
    expect(parseForm({ phone: '  ' }).data?.phone).toBeNull();
});

it('keeps an international phone number as typed', () => {
    expect(parseForm({ phone: '+61 4 1234 5678' }).data?.phone).toBe('+61 4 1234 5678');
});

it('accepts a last name alone', () => {
    expect(parseForm({ firstName: '', lastName: 'Okafor' }).success).toBe(true);
});

it.each([
    [{ firstName: ' ' }, 'Enter a first or last name.'],
    [{ dob: '02/30/1985' }, 'Enter a real date as MM/DD/YYYY.'],
    [{ dob: '02/03/85' }, 'Enter a real date as MM/DD/YYYY.'],
    [{ dob: '01/13/2027' }, 'Enter a date between 1900 and today.'],
    [{ phone: '555' }, 'That phone number looks too short.'],
    [{ email: 'maya@' }, 'Enter an address like name@example.com.'],
    [{ rebookDays: '0' }, 'Enter a whole number from 1 to 730.'],
    [{ rebookDays: '1.5' }, 'Enter a whole number from 1 to 730.'],
])('rejects %j', (values, expectedMessage) => {
    expect(parseForm(values).error?.issues.map((issue) => issue.message)).toEqual([
        expectedMessage,
    ]);
});
