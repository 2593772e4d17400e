import { runInTransaction, type DataContext } from '../../database/dataContext';
import type { Profession } from '../../database/tables/core';
import { installDefaultSymbols } from '../chart/installDefaultSymbols';
import { installDefaultTemplates } from '../forms/installDefaultTemplates';
import { installDefaultPhrases } from '../phrases/installDefaultPhrases';
import type { PracticeProfile } from '../practice/practice';
import { createPractice, getPractice, updatePractice } from '../practice/practiceRepository';

/** Adds the defaults that are missing and keeps everything the user has edited. */
async function installDefaults(context: DataContext, profession: Profession): Promise<void> {
    await installDefaultPhrases(context, profession);
    await installDefaultSymbols(context, profession);
    await installDefaultTemplates(context, profession);
}

export function setUpPractice(context: DataContext, profile: PracticeProfile): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        await createPractice(transactionContext, profile);
        await installDefaults(transactionContext, profile.profession);
    });
}

/** A change of profession also installs that profession's defaults. */
export function updatePracticeProfile(
    context: DataContext,
    profile: PracticeProfile,
): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        const previousPractice = await getPractice(transactionContext);
        await updatePractice(transactionContext, profile);
        if (profile.profession !== previousPractice.profession) {
            await installDefaults(transactionContext, profile.profession);
        }
    });
}
