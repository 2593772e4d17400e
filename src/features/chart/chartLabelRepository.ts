import type { DataContext } from '../../database/dataContext';
import type { ChartLabelTable } from '../../database/tables/chart';

export type ChartLabel = ChartLabelTable;

export function listChartLabels({ database }: DataContext): Promise<ChartLabel[]> {
    return database.selectFrom('chartLabel').selectAll().orderBy('text').execute();
}

/** Skips the texts that are already saved, in any letter case. */
export async function addChartLabels(
    { database, services }: DataContext,
    texts: readonly string[],
): Promise<void> {
    await database
        .insertInto('chartLabel')
        .values(texts.map((text) => ({ id: services.cryptography.createUuid(), text })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

export async function updateChartLabel(
    { database }: DataContext,
    { id, text }: ChartLabel,
): Promise<void> {
    await database.updateTable('chartLabel').set({ text }).where('id', '=', id).execute();
}

export async function deleteChartLabel(
    { database }: DataContext,
    { id }: ChartLabel,
): Promise<void> {
    await database.deleteFrom('chartLabel').where('id', '=', id).execute();
}
