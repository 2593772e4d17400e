import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Typography } from '../../../components/ui/Typography';
import type { AuditEventType } from '../../../database/tables/core';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { AuditLogEntry } from '../auditLogRepository';

const EVENT_ICONS: Record<AuditEventType, IconName> = {
    noteSigned: 'lock-closed-outline',
    addendumAdded: 'add-circle-outline',
    formSigned: 'clipboard-outline',
    formReviewed: 'checkmark-done-outline',
    consentWithdrawn: 'hand-left-outline',
    invoiceIssued: 'receipt-outline',
    invoiceVoided: 'close-circle-outline',
    paymentChanged: 'card-outline',
    appointmentBooked: 'calendar-clear-outline',
    appointmentChanged: 'time-outline',
    appointmentDeleted: 'trash-outline',
    documentPrinted: 'print-outline',
    documentShared: 'share-outline',
    attachmentShared: 'share-outline',
    captionChanged: 'create-outline',
    attachmentDeleted: 'trash-outline',
    measureCorrected: 'create-outline',
    measureDeleted: 'trash-outline',
    dataExported: 'download-outline',
    clientsImported: 'people-outline',
    clientDeleted: 'person-remove-outline',
    backupCreated: 'shield-checkmark-outline',
    backupRestored: 'refresh-outline',
    backupPasswordChanged: 'key-outline',
    passcodeChanged: 'keypad-outline',
    lockoutStarted: 'warning-outline',
};

export function AuditLogRow({ entry }: { entry: AuditLogEntry }): ReactNode {
    const { t } = useTranslation('activityLog');
    const formatter = useDateFormatter();
    const showsClient = entry.clientId !== null && entry.type !== 'clientDeleted';
    return (
        <ListRow
            icon={EVENT_ICONS[entry.type]}
            title={t(`events.${entry.type}`)}
            subtitle={showsClient ? (entry.clientName ?? t('deletedClient')) : undefined}
            trailing={
                <Typography variant="caption" color="textSecondary">
                    {formatter.formatTime(entry.occurredAt)}
                </Typography>
            }
        />
    );
}
