import type { DataContext } from '../../database/dataContext';
import { i18n } from '../../i18n/i18n';
import type { Abbreviation } from './phrase';
import { rejectDuplicate } from './rejectDuplicate';

export function listAbbreviations({ database }: DataContext): Promise<Abbreviation[]> {
    return database
        .selectFrom('abbreviation')
        .selectAll()
        .orderBy('short', (order) => order.collate('nocase'))
        .execute();
}

/** Updates the abbreviation with `id`, or inserts one. */
export async function saveAbbreviation(
    { database, services }: DataContext,
    { id, short, expansion }: Partial<Abbreviation> & Omit<Abbreviation, 'id'>,
): Promise<void> {
    await database
        .insertInto('abbreviation')
        .values({ id: id ?? services.cryptography.createUuid(), short, expansion })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ short, expansion }))
        .execute()
        .catch(rejectDuplicate(i18n.t('phrases:abbreviations.duplicate')));
}

export async function deleteAbbreviation({ database }: DataContext, id: string): Promise<void> {
    await database.deleteFrom('abbreviation').where('id', '=', id).execute();
}
