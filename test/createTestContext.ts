import { setUpPractice } from '../src/features/practice-setup/setUpPractice';
import type { PracticeProfile } from '../src/features/practice/practice';
import { openDataContext } from '../src/features/startup/openDataContext';
import { createTestServices } from './createTestServices';

/** A new installation with a migrated database, before first run. */
export async function createEmptyContext() {
    const services = await createTestServices();
    return { ...(await openDataContext(services)), services };
}

/** An installation with a practice and no clients. */
export async function createTestContext(profile: Partial<PracticeProfile> = {}) {
    const context = await createEmptyContext();
    await setUpPractice(context, {
        name: 'Harbour Massage Studio',
        practitionerName: 'Dana Whitfield',
        credentials: 'LMT',
        profession: 'massage',
        defaultFormat: 'SOAP',
        ...profile,
    });
    return context;
}

export type TestContext = Awaited<ReturnType<typeof createEmptyContext>>;
