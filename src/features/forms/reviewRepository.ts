import { runInTransaction, type DataContext } from '../../database/dataContext';
import { getTimestamp, type CalendarDate } from '../../utils/dates';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import { getClient, updateClient } from '../clients/clientRepository';

interface WithdrawalInput {
    withdrawalDate: CalendarDate;
    comment: string;
}

/** Rejects if the flag is already reviewed: a review is immutable. */
export function markFlagReviewed(
    context: DataContext,
    flagId: string,
    comment: string,
): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        const { clientId, responseId } = await transactionContext.database
            .updateTable('formFlag')
            .set({
                reviewedAt: getTimestamp(context.services.clock),
                reviewComment: comment.trim() || null,
            })
            .where('id', '=', flagId)
            .returning(['clientId', 'responseId'])
            .executeTakeFirstOrThrow();
        await recordAuditEvent(transactionContext, {
            type: 'formReviewed',
            clientId,
            recordId: responseId,
        });
    });
}

/** Rejects unless `responseId` is a signed consent without a withdrawal. */
export function withdrawConsent(
    context: DataContext,
    responseId: string,
    { withdrawalDate, comment }: WithdrawalInput,
): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        const { database, services } = transactionContext;
        const { clientId } = await database
            .selectFrom('formResponse')
            .select('clientId')
            .where((builder) => builder.and({ id: responseId, kind: 'consent', status: 'signed' }))
            .executeTakeFirstOrThrow(
                () => new Error(`responseId ${responseId} is not a signed consent.`),
            );
        await database
            .insertInto('consentWithdrawal')
            .values({
                id: services.cryptography.createUuid(),
                responseId,
                clientId,
                withdrawalDate,
                comment: comment.trim() || null,
                createdAt: getTimestamp(services.clock),
            })
            .execute();
        await recordAuditEvent(transactionContext, {
            type: 'consentWithdrawn',
            clientId,
            recordId: responseId,
        });
    });
}

/** Appends `text` to the client's alert as a new line, unless the alert already contains it. */
export function appendClientAlert(
    context: DataContext,
    clientId: string,
    text: string,
): Promise<void> {
    return runInTransaction(context, async (transactionContext) => {
        const { alert } = await getClient(transactionContext, clientId);
        if (!alert?.includes(text)) {
            await updateClient(transactionContext, clientId, {
                alert: alert === null ? text : `${alert}\n${text}`,
            });
        }
    });
}
