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

/** Splits "Last, First" at the comma and any other name at its last space. */
export function parseFullName(text: string): ClientName {
    const fullName = text.trim().replace(/\s+/g, ' ');
    const commaIndex = fullName.indexOf(',');
    if (commaIndex !== -1) {
        return {
            firstName: fullName.slice(commaIndex + 1).trim(),
            lastName: fullName.slice(0, commaIndex).trim(),
        };
    }
    const spaceIndex = fullName.lastIndexOf(' ');
    return spaceIndex === -1
        ? { firstName: fullName, lastName: '' }
        : { firstName: fullName.slice(0, spaceIndex), lastName: fullName.slice(spaceIndex + 1) };
}
