import { extractDigits, normalizeSearchText, parsePhoneQuery } from '../../utils/searchText';
import { formatClientName, type Client } from '../clients/client';

export type ComparableClient = Pick<Client, 'firstName' | 'lastName' | 'dob' | 'phone' | 'email'>;

interface DuplicateIndex<Entry> {
    /** Call it again after `entry.client` gains a field. */
    addEntry: (entry: Entry) => void;
    findDuplicate: (client: ComparableClient) => Entry | undefined;
}

/** `detailKeys` combine the name with each of the birth date, phone and email that is set. */
function buildKeys(client: ComparableClient): { nameKey: string; detailKeys: string[] } {
    const { dob, phone, email } = client;
    const nameKey = normalizeSearchText(formatClientName(client));
    const details = [dob, phone && parsePhoneQuery(extractDigits(phone)), email?.toLowerCase()];
    return { nameKey, detailKeys: details.filter(Boolean).map((text) => `${nameKey}\n${text}`) };
}

function getNameOnlyKey(nameKey: string): string {
    return `${nameKey}\n`;
}

function hasOnlyName({ dob, phone, email }: ComparableClient): boolean {
    return dob === null && phone === null && email === null;
}

/**
 * Two clients are duplicates if they have the same name and either share a birth date, phone or
 * email, or one has none of those. Different birth dates always distinguish them, because a parent
 * and child can share a name and a phone.
 */
export function createDuplicateIndex<
    Entry extends { client: ComparableClient },
>(): DuplicateIndex<Entry> {
    const entriesByKey = new Map<string, Set<Entry>>();

    function listEntries(key: string): Entry[] {
        return [...(entriesByKey.get(key) ?? [])];
    }

    return {
        addEntry(entry) {
            const { nameKey, detailKeys } = buildKeys(entry.client);
            const keys = hasOnlyName(entry.client) ? [getNameOnlyKey(nameKey)] : detailKeys;
            for (const key of [nameKey, ...keys]) {
                entriesByKey.set(key, (entriesByKey.get(key) ?? new Set<Entry>()).add(entry));
            }
        },
        findDuplicate(client) {
            const { nameKey, detailKeys } = buildKeys(client);
            if (hasOnlyName(client)) {
                const [firstEntry] = entriesByKey.get(nameKey) ?? [];
                return firstEntry;
            }
            return (
                detailKeys
                    .flatMap(listEntries)
                    .find(({ client: { dob } }) => !dob || !client.dob || dob === client.dob) ??
                listEntries(getNameOnlyKey(nameKey)).find((entry) => hasOnlyName(entry.client))
            );
        },
    };
}
