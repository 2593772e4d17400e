import { buildDocumentRequest, getDefaultPrintOptions, printOptionsSchema } from '../printOptions';

const DEFAULT_OPTIONS = getDefaultPrintOptions(null, '2027-01-12');

it('requests the full clinical record with every section by default', () => {
    expect(buildDocumentRequest('client-1', null, DEFAULT_OPTIONS)).toEqual({
        type: 'record',
        clientId: 'client-1',
        layout: 'clinical',
        includedSections: ['forms', 'invoices', 'photos', 'pdfs'],
    });
});

it.each([
    ['7 characters', 'harbour', 'Use 8 characters or more.'],
    ['a trailing space', 'harbour-2027 ', 'Remove the space at the start or end of the password.'],
    ['128 bytes', 'é'.repeat(64), 'That’s longer than a PDF allows. Use a shorter password.'],
])('rejects a password with %s', (_, password, expectedMessage) => {
    const result = printOptionsSchema.safeParse({
        ...DEFAULT_OPTIONS,
        isProtected: true,
        password,
    });

    expect(result.error?.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});

it('ignores the password field while protection is off', () => {
    expect(printOptionsSchema.safeParse({ ...DEFAULT_OPTIONS, password: 'a' }).success).toBe(true);
});
