import { parseTestClients } from '../../../../test/factories/clientImport';
import { detectColumnMapping, toggleColumn } from '../columnMapping';

// The headers follow descriptions of each product's export. They are not from real export files.
const EXPORTS = {
    Jane: `Patient Number,First Name,Middle Name,Last Name,Email,Home Phone,Mobile Phone,Fax Phone,Birth Date,Preferred Name
        17,Maya,Ada,Okafor,maya@example.com,555-0101,555-0142,555-0199,1985-03-14,May`,
    Cliniko: `Title,First Name,Last Name,Date of Birth,Email,Phone Numbers,Post Code
        Ms,Maya,Okafor,14/03/1985,maya@example.com,555-0142,3000`,
    MassageBook: `First Name,Last Name,Email Address,Phone Number,Alternate Number,Birthday
        Maya,Okafor,maya@example.com,,555-0142,3/14/1985`,
    Square: `Reference ID,First Name,Surname,Email Address,Phone Number,Company Name,Birthday
        R1,Maya,Okafor,maya@example.com,'555-0142,Acme,1985-03-14`,
    Vagaro: `Name,Email,Mobile,Day,Night,Birthdate
        Maya Okafor,maya@example.com,---,555-0142,555-0101,"Mar 14, 1985"`,
    Google: `First Name,Last Name,Phonetic First Name,Birthday,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value
        Maya,Okafor,Mya,1985-03-14,* Home,maya@example.com ::: m@example.org,Mobile,555-0142 ::: 555-0101`,
    'Google (legacy)': `Name,Given Name,Family Name,Birthday,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Value
        Dr Maya Ada Okafor,Maya,Okafor,1985-03-14,Home,maya@example.com,555-0142`,
    Outlook: `First Name,Last Name,Business Phone,Home Phone,Mobile Phone,Birthday,E-mail Address,E-mail Type,E-mail Display Name
        Maya,Okafor,555-0100,555-0101,555-0142,3/14/85,maya@example.com,SMTP,Maya (maya@example.com)`,
    'a spreadsheet': `Name,Surname,D.O.B. (dd/mm/yyyy),Client's tel.,e-mail
        Maya,Okafor,14.03.1985,555-0142,Maya <maya@example.com>`,
};

describe('detectColumnMapping', () => {
    it.each(Object.entries(EXPORTS))('maps the columns of %s', (_source, content) => {
        expect(parseTestClients(content)).toMatchObject([
            {
                firstName: 'Maya',
                lastName: 'Okafor',
                dob: '1985-03-14',
                phone: '555-0142',
                email: 'maya@example.com',
            },
        ]);
    });

    it('converts the day count of Acuity to a last visit date', () => {
        const content = 'First Name,Last Name,Notes,Days Since Last Appointment\nMaya,Okafor,Hi,15';

        expect(parseTestClients(content)).toMatchObject([
            { importedLastVisitDate: '2026-12-28', alert: null },
        ]);
    });

    it('joins the parts of an address in postal order', () => {
        const content = 'Name,Zip,City,Address 2,Address 1\nMaya,97204,Portland,,218 Alder St';

        expect(parseTestClients(content)[0]?.address).toBe('218 Alder St, Portland, 97204');
    });
});

describe('toggleColumn', () => {
    const mapping = detectColumnMapping(['First Name', 'Last Name', 'Phone', 'Pager']);

    it('moves a column from its previous field', () => {
        expect(toggleColumn(mapping, 'firstName', 1)).toMatchObject({
            firstName: [1],
            lastName: [],
        });
    });

    it('appends to a field that takes several columns', () => {
        expect(toggleColumn(mapping, 'phone', 3).phone).toEqual([2, 3]);
    });

    it('removes a column that is already selected', () => {
        expect(toggleColumn(mapping, 'phone', 2).phone).toEqual([]);
    });
});
