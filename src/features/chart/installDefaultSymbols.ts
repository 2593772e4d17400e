import type { DataContext } from '../../database/dataContext';
import type { Profession } from '../../database/tables/core';
import { i18n } from '../../i18n/i18n';
import { addChartLabels } from './chartLabelRepository';
import { getDefaultSymbol, SYMBOL_INDEXES } from './chartSymbol';

/** Existing symbols keep their names: a new name would change the meaning of marks in drafts. */
export async function installDefaultSymbols(
    context: DataContext,
    profession: Profession,
): Promise<void> {
    await context.database
        .insertInto('chartSymbol')
        .values(SYMBOL_INDEXES.map((symbolIndex) => getDefaultSymbol(symbolIndex, profession)))
        .onConflict((conflict) => conflict.doNothing())
        .execute();

    const labelTexts = i18n.t(`chart:defaultLabels.${profession}`, { returnObjects: true });
    await addChartLabels(context, labelTexts);
}
