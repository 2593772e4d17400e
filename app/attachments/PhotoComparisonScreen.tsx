import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../src/components/ui/Flex';
import { Typography } from '../../src/components/ui/Typography';
import { getAttachmentTitle } from '../../src/features/attachments/attachment';
import { listImageAttachmentsById } from '../../src/features/attachments/attachmentRepository';
import { GuideChips } from '../../src/features/attachments/components/GuideChips';
import { ImageCanvas } from '../../src/features/attachments/components/ImageCanvas';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import { ClientRecordHeader } from '../clients/ClientRecordHeader';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { ViewerLayout } from './ViewerLayout';

export function PhotoComparisonScreen({ route }: StackScreenProps<'PhotoComparison'>): ReactNode {
    const { t } = useTranslation('attachments');
    const formatter = useDateFormatter();
    const { clientId, attachmentIds } = route.params;
    const [guides, setGuides] = useState({ grid: true, plumbLine: false });
    const photosQuery = useDataQuery(['comparedPhotos', attachmentIds], (context) =>
        listImageAttachmentsById(context, attachmentIds),
    );

    return (
        <QueryScreen query={photosQuery}>
            {(photos) => (
                <ViewerLayout
                    header={
                        <ClientRecordHeader title={t('comparison.title')} clientId={clientId} />
                    }
                    controls={<GuideChips value={guides} onChange={setGuides} />}
                >
                    {photos.map((photo) => (
                        <Column key={photo.id} flex={1} gap="sm">
                            <ImageCanvas attachment={photo} guides={guides} isSideBySide />
                            <Column>
                                <Typography variant="bodyStrong" align="center" numberOfLines={1}>
                                    {formatter.formatDate(photo.createdAt)}
                                </Typography>
                                <Typography
                                    variant="caption"
                                    color="textSecondary"
                                    align="center"
                                    numberOfLines={1}
                                >
                                    {getAttachmentTitle(photo)}
                                </Typography>
                            </Column>
                        </Column>
                    ))}
                </ViewerLayout>
            )}
        </QueryScreen>
    );
}
