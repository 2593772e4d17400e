import type { DataContext } from '../../database/dataContext';
import type { Profession } from '../../database/tables/core';
import { CHIP_GROUP_NAMES } from '../../database/tables/notes';
import { ACUPUNCTURE_PHRASES } from './defaults/acupuncture';
import { CHIRO_PHRASES } from './defaults/chiro';
import { MASSAGE_PHRASES } from './defaults/massage';
import type { PhraseSet } from './defaults/phraseSet';
import { PHYSIO_PHRASES } from './defaults/physio';

const DEFAULT_PHRASES: Record<Profession, PhraseSet> = {
    massage: MASSAGE_PHRASES,
    physio: PHYSIO_PHRASES,
    chiro: CHIRO_PHRASES,
    acupuncture: ACUPUNCTURE_PHRASES,
};

/** Adds the profession's phrases, abbreviations and chips. Existing rows are not changed. */
export async function installDefaultPhrases(
    { database, services: { cryptography } }: DataContext,
    profession: Profession,
): Promise<void> {
    const { quickPhrases, abbreviations, chips } = DEFAULT_PHRASES[profession];
    const rowsByTable = {
        quickPhrase: quickPhrases.map((text, sortIndex) => ({ text, sortIndex })),
        abbreviation: Object.entries(abbreviations).map(([short, expansion]) => ({
            short,
            expansion,
        })),
        chip: CHIP_GROUP_NAMES.flatMap((groupName) =>
            chips[groupName].map((label, sortIndex) => ({ groupName, label, sortIndex })),
        ),
    };
    for (const tableName of ['quickPhrase', 'abbreviation', 'chip'] as const) {
        await database
            .insertInto(tableName)
            .values(
                rowsByTable[tableName].map((row) => ({ ...row, id: cryptography.createUuid() })),
            )
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    }
}
