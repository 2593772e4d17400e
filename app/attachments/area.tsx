import { countAttachments } from '../../src/features/attachments/attachmentRepository';
import { i18n } from '../../src/i18n/i18n';
import type { AppArea } from '../navigation/appArea';
import { Stack } from '../navigation/stack';
import { AttachmentScreen } from './AttachmentScreen';
import { AttachmentsTab } from './AttachmentsTab';
import { PendingImageRecovery } from './PendingImageRecovery';
import { PhotoComparisonScreen } from './PhotoComparisonScreen';

export const attachmentsArea: AppArea = {
    stackScreens: (
        <>
            <Stack.Screen name="Attachment" component={AttachmentScreen} />
            <Stack.Screen name="PhotoComparison" component={PhotoComparisonScreen} />
        </>
    ),
    clientTabs: [
        {
            id: 'attachments',
            label: i18n.t('attachments:title'),
            Component: AttachmentsTab,
            countRecords: countAttachments,
        },
    ],
    backgroundTasks: [PendingImageRecovery],
};
