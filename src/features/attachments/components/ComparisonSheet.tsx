import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryView } from '../../../components/ui/QueryView';
import { Sheet } from '../../../components/ui/Sheet';
import { VirtualList } from '../../../components/ui/VirtualList';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { usePagedDataQuery } from '../../../hooks/usePagedDataQuery';
import type { ImageAttachment } from '../attachment';
import { listComparablePhotos } from '../attachmentRepository';
import { AttachmentTile } from './AttachmentTile';

interface ComparisonSheetProps {
    attachment: ImageAttachment;
    onSelect: (otherAttachmentId: string) => void;
    onClose: () => void;
}

/** Picks the photo to compare `attachment` with. */
export function ComparisonSheet({
    attachment,
    onSelect,
    onClose,
}: ComparisonSheetProps): ReactNode {
    const { t } = useTranslation('attachments', { keyPrefix: 'comparison' });
    const columnCount = useIsTablet() ? 3 : 2;
    const photosQuery = usePagedDataQuery(['comparablePhotos', attachment.id], (context, page) =>
        listComparablePhotos(context, attachment, page),
    );
    return (
        <Sheet title={t('pickerTitle')} isFullHeight onClose={onClose}>
            <QueryView query={photosQuery}>
                {(photos) => (
                    <VirtualList
                        data={photos}
                        numColumns={columnCount}
                        keyExtractor={(photo) => photo.id}
                        onEndReached={photosQuery.loadNextPage}
                        renderItem={({ item, index }) => (
                            <AttachmentTile
                                attachment={item}
                                index={index}
                                columnCount={columnCount}
                                onPress={() => onSelect(item.id)}
                            />
                        )}
                        ListEmptyComponent={
                            <EmptyState
                                icon="images-outline"
                                title={t('emptyTitle')}
                                message={t('emptyMessage')}
                            />
                        }
                    />
                )}
            </QueryView>
        </Sheet>
    );
}
