import { buildTestPlan, parseTestClients } from '../../../../test/factories/clientImport';
import { detectColumnMapping } from '../columnMapping';

const HEADER = 'Name,DOB,Phone,Email';

describe('rejected rows', () => {
    it.each([
        [',,555-0142,', 'needs a first or last name'],
        ['Maya,1985-02-30,,', 'Date of birth “1985-02-30” isn’t valid'],
        ['Maya,,4.47701E+11,', 'Phone “4.47701E+11” isn’t valid'],
        ['Maya,,,maya@example', 'Email “maya@example” isn’t valid'],
        ['Okafor, Maya,,,maya@example.com', 'more cells than there are headings'],
        ['2 clients,,,', 'a total or a note'],
        [`${'M'.repeat(201)},,,`, 'longer than 200 characters'],
    ])('row %# has the expected reason', (row, expectedReason) => {
        expect(buildTestPlan(`${HEADER}\nTom,,,\n${row}`)).toMatchObject({
            accepted: [{ name: 'Tom' }],
            rejected: [{ rowNumber: 3, reasons: [expect.stringContaining(expectedReason)] }],
        });
    });

    it('are imported without the invalid value if omitsInvalidValues is set', () => {
        const content = `${HEADER}\nMaya,soon,555-0142,`;

        expect(parseTestClients(content, { omitsInvalidValues: true })).toMatchObject([
            { dob: null, phone: '555-0142' },
        ]);
    });

    it('do not include rows with placeholders, or names that resemble one', () => {
        expect(parseTestClients(`${HEADER}\nNan Null,N/A,-,none`)).toMatchObject([
            { firstName: 'Nan', lastName: 'Null', dob: null, phone: null, email: null },
        ]);
    });
});

describe('duplicates', () => {
    it.each([
        ['a birth date', 'Zoë O’Neil,1985-03-14,555-0101,', 'ZOE ONEIL,1985-03-14,555-0142,'],
        ['a phone', 'Maya,1985-03-14,+44 7700 900123,', 'Maya,,07700 900123,'],
        ['an email', 'Maya,,,maya@example.com', 'Maya,,,MAYA@example.com'],
        ['no other field, if one has only a name', 'Maya,,555-0142,', 'Maya,,,'],
    ])('have the same name and share %s', (_detail, firstRow, secondRow) => {
        expect(buildTestPlan(`${HEADER}\n${firstRow}\n${secondRow}`).duplicates).toMatchObject([
            { rowNumber: 3, reasons: ['Same person as row 2. Imported once.'] },
        ]);
    });

    it.each([
        ['a family with one phone', 'Maya Okafor,,555-0142,', 'Daniel Okafor,,555-0142,'],
        ['one name with two birth dates', 'Tom,1972-09-02,555-0118,', 'Tom,2004-01-20,555-0118,'],
        ['one name with two phones', 'Tom,,555-0118,', 'Tom,,555-0119,'],
    ])('do not include %s', (_description, firstRow, secondRow) => {
        expect(parseTestClients(`${HEADER}\n${firstRow}\n${secondRow}`)).toHaveLength(2);
    });

    it('set only the null fields of the earlier row', () => {
        const content = `${HEADER}\nMaya,,,\nMaya,1985-03-14,555-0142,\nMaya,1985-03-14,555-0199,`;

        expect(parseTestClients(content)).toMatchObject([{ dob: '1985-03-14', phone: '555-0142' }]);
    });

    it('of an existing client still report an invalid value', () => {
        const existingClients = parseTestClients(`${HEADER}\nTom,1972-09-02,555-0118,`);

        const plan = buildTestPlan(`${HEADER}\nTom,2004-02-30,555-0118,`, {}, existingClients);

        expect(plan.duplicates[0]?.reasons).toContain('Date of birth “2004-02-30” isn’t valid.');
    });

    it('contribute each distinct alert', () => {
        const content = 'Name,Alert\nMaya,Nut allergy\nMaya,Takes warfarin\nMaya,Nut allergy';

        expect(parseTestClients(content)).toMatchObject([{ alert: 'Nut allergy\nTakes warfarin' }]);
    });
});

describe('an ambiguous date', () => {
    const content = 'Name,DOB\nMaya,03/04/1985';

    it('prevents the import until the user chooses the order', () => {
        expect(buildTestPlan(content)).toMatchObject({
            accepted: [],
            ambiguousDateText: '03/04/1985',
        });
    });

    it('follows the chosen order', () => {
        expect(parseTestClients(content, { dateOrder: 'monthFirst' })[0]?.dob).toBe('1985-03-04');
    });

    it('follows the order of another date column', () => {
        const clients = parseTestClients('Name,DOB,Last visit\nMaya,03/04/1985,29/12/2026');

        expect(clients[0]?.dob).toBe('1985-04-03');
    });
});

describe('a file without a header', () => {
    const content = 'Maya Okafor,555-0142\nTom Lindqvist,555-0118';

    it('is incomplete until a name column is mapped', () => {
        expect(buildTestPlan(content).isComplete).toBe(false);
    });

    it('includes its first row', () => {
        const mapping = detectColumnMapping(['Name', 'Phone']);

        expect(parseTestClients(content, { mapping })).toHaveLength(2);
    });
});
