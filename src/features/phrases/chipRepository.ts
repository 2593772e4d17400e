import type { DataContext } from '../../database/dataContext';
import { sql } from '../../database/kysely';
import { i18n } from '../../i18n/i18n';
import type { ChipDefinition } from './phrase';
import { rejectDuplicate } from './rejectDuplicate';

type NewChip = Pick<ChipDefinition, 'groupName' | 'label'>;

const LAST_SORT_INDEX = sql<number>`(SELECT coalesce(max(sort_index), 0) + 1 FROM chip)`;

export function listChips({ database }: DataContext): Promise<ChipDefinition[]> {
    return database.selectFrom('chip').selectAll().orderBy('sortIndex').execute();
}

/** Renames the chip with `id`, or inserts one after all others. */
export async function saveChip(
    { database, services }: DataContext,
    { id, groupName, label, sortIndex }: Partial<ChipDefinition> & NewChip,
): Promise<void> {
    await database
        .insertInto('chip')
        .values({
            id: id ?? services.cryptography.createUuid(),
            groupName,
            label,
            sortIndex: sortIndex ?? LAST_SORT_INDEX,
        })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ label }))
        .execute()
        .catch(rejectDuplicate(i18n.t('phrases:chips.duplicate')));
}

/** Inserts the chip unless it exists in any letter case. Resolves to the stored label. */
export async function ensureChip(context: DataContext, chip: NewChip): Promise<string> {
    const existingChip = await context.database
        .selectFrom('chip')
        .select('label')
        .where('groupName', '=', chip.groupName)
        .where('label', '=', chip.label)
        .executeTakeFirst();
    if (existingChip === undefined) {
        await saveChip(context, chip);
    }
    return (existingChip ?? chip).label;
}

export async function deleteChip({ database }: DataContext, id: string): Promise<void> {
    await database.deleteFrom('chip').where('id', '=', id).execute();
}
