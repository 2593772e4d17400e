import type { ClientTable } from '../../database/tables/core';

export interface Client extends Omit<ClientTable, 'normalizedName' | 'phoneDigits' | 'archived'> {
    isArchived: boolean;
}

export type ClientName = Pick<Client, 'firstName' | 'lastName'>;

/** The fields that the user edits. */
export type ClientDetails = Omit<
    Client,
    'id' | 'importedLastVisitDate' | 'isArchived' | 'createdAt' | 'updatedAt'
>;

export function formatClientName({ firstName, lastName }: ClientName): string {
    return `${firstName} ${lastName}`.trim();
}

const NAME_SUFFIX_PATTERN = /,? ([js]r\.?|ii|iii|iv)$/i;
const LAST_NAME_PATTERN = / (?:(?:da|de|del|den|der|di|dos|du|la|le|st\.?|van|von) )*\S+$/i;

/**
 * Splits "Last, First" at the comma and any other name before its last word. Particles such as
 * "van der" and suffixes such as "Jr." stay with the last name.
 */
export function parseFullName(text: string): ClientName {
    const fullName = text.trim().replace(/\s+/g, ' ');
    const [name = '', suffix = ''] = fullName.split(NAME_SUFFIX_PATTERN);
    const commaIndex = name.indexOf(',');
    const lastNameIndex = LAST_NAME_PATTERN.exec(name)?.index ?? name.length;
    const [firstName, lastName] =
        commaIndex === -1
            ? [name.slice(0, lastNameIndex), name.slice(lastNameIndex)]
            : [name.slice(commaIndex + 1), name.slice(0, commaIndex)];
    return { firstName: firstName.trim(), lastName: `${lastName.trim()} ${suffix}`.trim() };
}
