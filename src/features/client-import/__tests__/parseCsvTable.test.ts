import { buildCsvTable, parseTestClients } from '../../../../test/factories/clientImport';

const CLEAN_CSV = `First Name,Last Name,Date of Birth,Phone
Hélène,Muñoz,1985-03-14,0412 345 678
Søren,O'Brien,,+44 7700 900123
`;

const EXPECTED_CLIENTS = [
    { firstName: 'Hélène', lastName: 'Muñoz', dob: '1985-03-14', phone: '0412 345 678' },
    { firstName: 'Søren', lastName: "O'Brien", dob: null, phone: '+44 7700 900123' },
];

describe('parseCsvTable', () => {
    it.each([
        ['no change', CLEAN_CSV],
        ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
        ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
        ['a UTF-8 BOM', `\ufeff${CLEAN_CSV}`],
        ['UTF-16LE', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le')],
        ['UTF-16BE', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le').swap16()],
        ['Windows-1252', Buffer.from(CLEAN_CSV, 'latin1')],
        ['decomposed accents', CLEAN_CSV.normalize('NFD')],
        ['mixed line endings', CLEAN_CSV.replace('\n', '\r').replace('\n', '\r\n')],
        ['another header case', CLEAN_CSV.replace('First Name,Last Name', 'FIRST_NAME,lastName')],
        ['title rows', `Clients, all\nName;Harbour Clinic\n\n${CLEAN_CSV.replaceAll(',', ';')}`],
        ['empty rows', CLEAN_CSV.replaceAll('\n', '\n,,,\n\n')],
        ['a repeated header', CLEAN_CSV + CLEAN_CSV],
        ['a footer', `${CLEAN_CSV}Total,2,,\nExported on 12 January 2027,,,`],
        ['separator lines', `=====\n${CLEAN_CSV}=====`],
        ['padded cells', CLEAN_CSV.replaceAll(',', '\u00a0, ')],
        ['text prefixes', CLEAN_CSV.replace(',+', ",'+").replace(/0412.*/, '="$&"')],
    ])('reads the same clients from a file with %s', (_change, content) => {
        expect(parseTestClients(content)).toMatchObject(EXPECTED_CLIENTS);
    });

    it.each(['utf8', 'latin1'] as const)(
        'decodes %s whose only accent is at the end',
        (encoding) => {
            const content = Buffer.from(`Name\n${'Maya Okafor\n'.repeat(200)}José`, encoding);

            expect(parseTestClients(content)[1]?.firstName).toBe('José');
        },
    );

    it('reads integers that a spreadsheet has formatted', () => {
        expect(
            parseTestClients('Name,Phone,Rebook days\nMaya,"5,035,550,142.00",14.0'),
        ).toMatchObject([{ phone: '5035550142', rebookDays: 14 }]);
    });

    it('numbers rows as a spreadsheet does', () => {
        const table = buildCsvTable('Title\nName,Address\n\nMaya,"1 High St\nLeeds"\nTom,');

        expect(table.remainingRows.map(({ rowNumber }) => rowNumber)).toEqual([4, 5]);
    });

    it.each([
        ['an xlsx workbook', 'PK\x03\x04\x14\x00', 'save it as CSV'],
        [
            'an xls workbook',
            Buffer.from('d0cf11e0a1b11ae1'.padEnd(2048, '0'), 'hex'),
            'save it as CSV',
        ],
        ['a PDF', '%PDF-1.7\n', 'isn’t a CSV file'],
        ['a PNG', Buffer.from('89504e470d0a1a0a0000000d4948445200000001', 'hex'), 'isn’t a CSV'],
        ['a vCard', 'BEGIN:VCARD\nFN:Maya Okafor\n', 'isn’t a CSV file'],
        ['blank lines', '\n\n', 'has no clients'],
        ['only a header', 'Name,Phone\n', 'has no clients'],
        ['an unclosed quote', 'Name\nMaya\n"Tom\nWei\n', 'Row 3 has a stray or missing quotation'],
        ['50,001 rows', `Name\n${'A\n'.repeat(50_001)}`, 'more than 50,000 rows'],
    ])('rejects %s', (_description, content, expectedMessage) => {
        expect(() => buildCsvTable(content)).toThrow(expectedMessage);
    });

    it('names the encoding as the cause for UTF-16 without a byte order mark', () => {
        expect(() => buildCsvTable(Buffer.from(CLEAN_CSV, 'utf16le'))).toThrow('text encoding');
    });
});
