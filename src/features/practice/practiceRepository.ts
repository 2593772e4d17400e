import type { DataContext } from '../../database/dataContext';
import type { Practice, PracticeProfile } from './practice';

export async function createPractice(
    { database, services }: DataContext,
    profile: PracticeProfile,
): Promise<void> {
    await database
        .insertInto('practice')
        .values({ ...profile, id: services.cryptography.createUuid(), letterheadText: '' })
        .execute();
}

/** Resolves to null until first run is complete. */
export async function findPractice({ database }: DataContext): Promise<Practice | null> {
    return (await database.selectFrom('practice').selectAll().executeTakeFirst()) ?? null;
}

export function getPractice({ database }: DataContext): Promise<Practice> {
    return database.selectFrom('practice').selectAll().executeTakeFirstOrThrow();
}

export async function updatePractice(
    { database }: DataContext,
    changes: Partial<Omit<Practice, 'id'>>,
): Promise<void> {
    await database.updateTable('practice').set(changes).execute();
}
