import { z } from 'zod';

import { runInTransaction, type DataContext } from '../../database/dataContext';
import { readJsonSecret } from '../../services/jsonSecrets';
import { findOrCreateDraftResponse } from './draftRepository';

const kioskSessionSchema = z.object({ clientId: z.string(), responseIds: z.array(z.string()) });

/** Held in the secret store, so that it survives a restart and is never part of a backup. */
export type KioskSession = z.infer<typeof kioskSessionSchema>;

/** Resolves to null outside kiosk mode. */
export function readKioskSession({ services }: DataContext): Promise<KioskSession | null> {
    return readJsonSecret(services.secretStore, 'kioskSession', kioskSessionSchema);
}

/** Resumes the client's draft of each template, or creates one. */
export async function startKioskSession(
    context: DataContext,
    clientId: string,
    templateIds: readonly string[],
): Promise<KioskSession> {
    const session: KioskSession = { clientId, responseIds: [] };
    await runInTransaction(context, async (transactionContext) => {
        for (const templateId of templateIds) {
            session.responseIds.push(
                await findOrCreateDraftResponse(transactionContext, clientId, templateId),
            );
        }
    });
    await context.services.secretStore.setSecret('kioskSession', JSON.stringify(session));
    return session;
}

/** Call it only after the practitioner has authenticated. */
export function endKioskSession({ services }: DataContext): Promise<void> {
    return services.secretStore.deleteSecret('kioskSession');
}
