import type { DataContext } from '../../src/database/dataContext';
import { createClient, type NewClient } from '../../src/features/clients/clientRepository';

export function createTestClient(context: DataContext, details: Partial<NewClient> = {}) {
    return createClient(context, { firstName: 'Maya', lastName: 'Okafor', ...details });
}
