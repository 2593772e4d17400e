import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../../designs/tokens';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Flex';
import { Icon } from '../../../components/ui/Icon';
import { Typography } from '../../../components/ui/Typography';
import { createStyleHook } from '../../../components/ui/useTheme';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useStoredImageUri } from '../../file-storage/useStoredImageUri';
import { getAttachmentTitle, type Attachment } from '../attachment';

const PAGE_LINE_WIDTHS = ['100%', '85%', '100%', '55%'] as const;

interface AttachmentTileProps {
    attachment: Attachment;
    index: number;
    columnCount: number;
    onPress: () => void;
}

function Thumbnail({ fileId }: { fileId: string }): ReactNode {
    const { data: uri, isError } = useStoredImageUri(fileId);
    if (isError) {
        return <Icon name="alert-circle-outline" color="dangerText" size="xl" />;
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

function PageIllustration(): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.page}>
            <Icon name="document-text" color="accent" size="lg" />
            {PAGE_LINE_WIDTHS.map((width, index) => (
                <View key={index} style={[styles.pageLine, { width }]} />
            ))}
        </View>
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
                        <PageIllustration />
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

const useStyles = createStyleHook(({ colors, shadows }) => ({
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
    page: {
        width: '60%',
        height: '64%',
        justifyContent: 'space-between',
        padding: spacing.md,
        borderRadius: radii.sm,
        backgroundColor: colors.chartFill,
        boxShadow: shadows.button,
    },
    pageLine: { height: spacing.xs, borderRadius: radii.full, backgroundColor: colors.track },
    text: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
}));
