import type { DataContext } from '../../database/dataContext';
import type { BillingServiceTable } from '../../database/tables/billing';

/** A saved description, code and fee. An invoice line copies it and keeps no reference. */
export type BillingService = BillingServiceTable;

export type BillingServiceDetails = Omit<BillingService, 'id'>;

export function listBillingServices({ database }: DataContext): Promise<BillingService[]> {
    return database
        .selectFrom('billingService')
        .selectAll()
        .orderBy('description', (order) => order.collate('nocase'))
        .execute();
}

/** Creates the service, or replaces the one with the same `id`. */
export async function saveBillingService(
    { database, services }: DataContext,
    { id, description, cpt, feeCents }: BillingServiceDetails & { id?: string },
): Promise<void> {
    const details = { description, cpt, feeCents };
    await database
        .insertInto('billingService')
        .values({ id: id ?? services.cryptography.createUuid(), ...details })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(details))
        .execute();
}

export async function deleteBillingService(
    { database }: DataContext,
    serviceId: string,
): Promise<void> {
    await database.deleteFrom('billingService').where('id', '=', serviceId).execute();
}
