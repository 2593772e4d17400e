import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../src/components/ui/IconButton';
import type { Attachment } from '../../src/features/attachments/attachment';
import { deleteAttachment } from '../../src/features/attachments/attachmentRepository';
import { shareAttachment } from '../../src/features/attachments/shareAttachment';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { ClientRecordHeader } from '../clients/ClientRecordHeader';
import { DeleteRecordButton } from '../clients/DeleteRecordButton';

export function AttachmentHeader({ attachment }: { attachment: Attachment }): ReactNode {
    const { t } = useTranslation('attachments');
    const shareMutation = useDataMutation(shareAttachment, { errorMessage: t('shareFailed') });
    return (
        <ClientRecordHeader
            title={t(`kinds.${attachment.kind}`)}
            clientId={attachment.clientId}
            date={attachment.createdAt}
            actions={
                <>
                    <IconButton
                        icon="share-outline"
                        accessibilityLabel={t('share')}
                        isDisabled={shareMutation.isPending}
                        onPress={() => shareMutation.mutate(attachment)}
                    />
                    <DeleteRecordButton
                        text={t('deletion', { returnObjects: true })}
                        deleteRecord={(context) => deleteAttachment(context, attachment)}
                    />
                </>
            }
        />
    );
}
