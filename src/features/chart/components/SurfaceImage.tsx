import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Typography } from '../../../components/ui/Typography';
import { createStyleHook } from '../../../components/ui/useTheme';
import { getErrorMessage } from '../../../utils/errorMessage';
import type { Rect } from '../../../utils/geometry';
import { useStoredImageUri } from '../../file-storage/useStoredImageUri';

interface SurfaceImageProps {
    fileId: string;
    rect: Rect;
    /** Keeps the full resolution in memory. */
    isZoomable?: boolean;
}

export function SurfaceImage({ fileId, rect, isZoomable = false }: SurfaceImageProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { data: uri, error } = useStoredImageUri(fileId);
    const { x: left, y: top, width, height } = rect;
    return (
        <View style={[styles.frame, { left, top, width, height }]}>
            {uri !== undefined && (
                <Image
                    accessibilityLabel=""
                    source={{ uri }}
                    cachePolicy="memory"
                    contentFit="fill"
                    allowDownscaling={!isZoomable}
                    style={styles.image}
                />
            )}
            {error && (
                <Typography
                    variant="footnote"
                    color="dangerText"
                    align="center"
                    style={styles.error}
                >
                    {getErrorMessage(error, t('loadFailedTitle'))}
                </Typography>
            )}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    frame: {
        position: 'absolute',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: colors.chip,
    },
    image: { flex: 1, backgroundColor: colors.paper },
    error: { padding: spacing.sm },
}));
