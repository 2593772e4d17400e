import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '../../src/components/ui/EmptyState';
import { listAttachments } from '../../src/features/attachments/attachmentRepository';
import { AddAttachmentButton } from '../../src/features/attachments/components/AddAttachmentButton';
import { AttachmentTile } from '../../src/features/attachments/components/AttachmentTile';
import { usePagedDataQuery } from '../../src/hooks/usePagedDataQuery';
import { ClientTabLayout } from '../clients/ClientTabLayout';
import type { ClientProps } from '../navigation/appArea';
import { useStackNavigation } from '../navigation/stack';

export function AttachmentsTab({ client }: ClientProps): ReactNode {
    const { t } = useTranslation('attachments');
    const navigation = useStackNavigation();
    const { width, height } = useWindowDimensions();
    const columnCount = width > height ? 4 : 2;
    const attachmentsQuery = usePagedDataQuery(['attachments', client.id], (context, page) =>
        listAttachments(context, client.id, page),
    );

    return (
        <ClientTabLayout
            query={attachmentsQuery}
            numColumns={columnCount}
            ItemSeparatorComponent={null}
            keyExtractor={(attachment) => attachment.id}
            renderItem={({ item, index }) => (
                <AttachmentTile
                    attachment={item}
                    index={index}
                    columnCount={columnCount}
                    onPress={() => navigation.navigate('Attachment', { attachmentId: item.id })}
                />
            )}
            emptyState={
                <EmptyState
                    icon="images-outline"
                    title={t('emptyTitle')}
                    message={t('emptyMessage')}
                />
            }
            footer={<AddAttachmentButton clientId={client.id} />}
        />
    );
}
