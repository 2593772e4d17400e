import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../../designs/tokens';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Flex';
import { Illustration } from '../../../components/ui/Illustration';
import { Typography } from '../../../components/ui/Typography';
import { createStyleHook } from '../../../components/ui/useTheme';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useStoredImageUri } from '../../file-storage/useStoredImageUri';
import { getAttachmentTitle, type Attachment } from '../attachment';

interface AttachmentTileProps {
    attachment: Attachment;
    index: number;
    columnCount: number;
    onPress: () => void;
}

function Thumbnail({ fileId }: { fileId: string }): ReactNode {
    const { data: uri, isError } = useStoredImageUri(fileId);
    if (isError) {
        return <Illustration icon="alert-circle-outline" color="dangerText" />;
    }
    return (
        uri !== undefined && (
            <Image
                accessibilityLabel=""
                source={{ uri }}
                recyclingKey={fileId}
                cachePolicy="none"
                style={StyleSheet.absoluteFill}
            />
        )
    );
}

/** One cell of a VirtualList with `columnCount` columns. */
export function AttachmentTile({
    attachment,
    index,
    columnCount,
    onPress,
}: AttachmentTileProps): ReactNode {
    const { t } = useTranslation('attachments');
    const styles = useStyles();
    const today = useToday();
    const date = useDateFormatter().formatCompactDate(attachment.createdAt, today);
    const title = getAttachmentTitle(attachment);
    const subtitle =
        attachment.caption === '' ? date : `${t(`kinds.${attachment.kind}`)} · ${date}`;

    // The list has no column gap. These paddings produce one and keep the cells equally wide.
    const columnIndex = index % columnCount;
    const paddingLeft = (spacing.md * columnIndex) / columnCount;
    const paddingRight = (spacing.md * (columnCount - 1 - columnIndex)) / columnCount;

    return (
        <View style={[styles.cell, { paddingLeft, paddingRight }]}>
            <Card
                accessibilityLabel={`${title}, ${subtitle}`}
                onPress={onPress}
                style={styles.card}
            >
                <View style={styles.thumbnail}>
                    {attachment.kind === 'pdf' ? (
                        <Illustration icon="document-text-outline" />
                    ) : (
                        <Thumbnail fileId={attachment.thumbnailFileId} />
                    )}
                </View>
                <Column style={styles.text}>
                    <Typography variant="captionStrong" numberOfLines={2}>
                        {title}
                    </Typography>
                    <Typography variant="footnote" color="textSecondary">
                        {subtitle}
                    </Typography>
                </Column>
            </Card>
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    cell: { flexGrow: 1, paddingBottom: spacing.md },
    card: { flexGrow: 1, padding: radii.lg - radii.md },
    thumbnail: {
        aspectRatio: 4 / 5,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.md,
        backgroundColor: colors.chip,
    },
    text: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
}));
