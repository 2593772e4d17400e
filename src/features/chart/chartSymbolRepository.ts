import type { DataContext } from '../../database/dataContext';
import type { ChartSymbol } from './chartSymbol';

export function listChartSymbols({ database }: DataContext): Promise<ChartSymbol[]> {
    return database.selectFrom('chartSymbol').selectAll().orderBy('symbolIndex').execute();
}

export async function updateChartSymbol(
    { database }: DataContext,
    { symbolIndex, name, color }: ChartSymbol,
): Promise<void> {
    await database
        .updateTable('chartSymbol')
        .set({ name, color })
        .where('symbolIndex', '=', symbolIndex)
        .execute();
}
