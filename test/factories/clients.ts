import type { DataContext } from '../../src/database/dataContext';
import { createClient, type NewClient } from '../../src/features/clients/clientRepository';
import { createTestContext } from '../createTestContext';

export function createTestClient(context: DataContext, details: Partial<NewClient> = {}) {
    return createClient(context, { firstName: 'Maya', lastName: 'Okafor', ...details });
}

/** A practice with one client, Maya Okafor. */
export async function createClientContext(details: Partial<NewClient> = {}) {
    const context = await createTestContext();
    const client = await createTestClient(context, details);
    return { context, client, clientId: client.id };
}
