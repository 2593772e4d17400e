import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { i18n } from '../../i18n/i18n';
import type { QuickPhrase } from './phrase';
import { rejectDuplicate } from './rejectDuplicate';

const FIRST_SORT_INDEX = sql<number>`(SELECT coalesce(min(sort_index), 0) - 1 FROM quick_phrase)`;

export function listQuickPhrases({ database }: DataContext): Promise<QuickPhrase[]> {
    return database.selectFrom('quickPhrase').selectAll().orderBy('sortIndex').execute();
}

/** Updates the phrase with `id`, or inserts one before all others. */
export async function saveQuickPhrase(
    { database, services }: DataContext,
    { id, text, sortIndex }: Partial<QuickPhrase> & Pick<QuickPhrase, 'text'>,
): Promise<void> {
    await database
        .insertInto('quickPhrase')
        .values({
            id: id ?? services.cryptography.createUuid(),
            text,
            sortIndex: sortIndex ?? FIRST_SORT_INDEX,
        })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ text }))
        .execute()
        .catch(rejectDuplicate(i18n.t('phrases:quickPhrases.duplicate')));
}

export async function deleteQuickPhrase({ database }: DataContext, id: string): Promise<void> {
    await database.deleteFrom('quickPhrase').where('id', '=', id).execute();
}
