import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useDerivedValue } from 'react-native-reanimated';

import { radii, spacing } from '../../../../designs/tokens';
import { IconButton } from '../../../components/ui/IconButton';
import { MeasuredView } from '../../../components/ui/MeasuredView';
import { QueryView } from '../../../components/ui/QueryView';
import { createStyleHook } from '../../../components/ui/useTheme';
import { usePinchPan } from '../../../hooks/usePinchPan';
import type { Size } from '../../../utils/geometry';
import {
    FITTED_VIEWPORT,
    getContentRect,
    MAX_ZOOM,
    type Viewport,
    type ViewportLayout,
} from '../../../utils/viewport';
import { useStoredImageUri } from '../../file-storage/useStoredImageUri';
import { getAttachmentTitle, type ImageAttachment } from '../attachment';
import type { GuideVisibility } from './GuideChips';
import { PlumbLine } from './PlumbLine';
import { PostureGrid } from './PostureGrid';

const ZOOMED_VIEWPORT = { ...FITTED_VIEWPORT, zoom: 2 };

interface ImageCanvasProps {
    attachment: ImageAttachment;
    guides: GuideVisibility;
    /** For a narrow column: starts at full height, with no zoom button to cover the figure. */
    isSideBySide?: boolean;
}

interface ZoomableImageProps extends ImageCanvasProps {
    uri: string;
    containerSize: Size;
}

function getFullHeightViewport(viewportLayout: ViewportLayout): Viewport {
    const fittedHeight = getContentRect(FITTED_VIEWPORT, viewportLayout).height;
    const zoom = Math.min(MAX_ZOOM, viewportLayout.containerSize.height / fittedHeight);
    return { ...FITTED_VIEWPORT, zoom };
}

function ZoomableImage({
    attachment,
    guides,
    isSideBySide = false,
    uri,
    containerSize,
}: ZoomableImageProps): ReactNode {
    const { t } = useTranslation('attachments', { keyPrefix: 'viewer' });
    const styles = useStyles();
    const source = useMemo(() => ({ uri }), [uri]);
    const contentSize = { width: attachment.width, height: attachment.height };
    const viewportLayout = { containerSize, contentSize };
    const initialViewport = isSideBySide ? getFullHeightViewport(viewportLayout) : FITTED_VIEWPORT;
    const { gesture, animatedStyle, fittedRect, viewport, liveViewport, setViewport } = usePinchPan(
        viewportLayout,
        { initialViewport },
    );
    const imageRect = useDerivedValue(() => getContentRect(liveViewport.get(), viewportLayout));
    const { x: left, y: top, width, height } = fittedRect;
    const isZoomed = viewport.zoom > 1;

    return (
        <>
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={StyleSheet.absoluteFill}>
                    <Animated.View style={[styles.imageLayer, animatedStyle]}>
                        <Image
                            accessible
                            accessibilityLabel={getAttachmentTitle(attachment)}
                            source={source}
                            cachePolicy="none"
                            allowDownscaling={false}
                            style={{ left, top, width, height }}
                        />
                    </Animated.View>
                    {guides.grid && <PostureGrid imageRect={imageRect} />}
                    {guides.plumbLine && (
                        <PlumbLine imageRect={imageRect} initialPosition={viewport.center.x} />
                    )}
                </View>
            </GestureDetector>
            {!isSideBySide && (
                <View style={styles.zoomButton}>
                    <IconButton
                        icon={isZoomed ? 'contract-outline' : 'search-outline'}
                        accessibilityLabel={t(isZoomed ? 'resetZoom' : 'zoomIn')}
                        onPress={() => setViewport(isZoomed ? FITTED_VIEWPORT : ZOOMED_VIEWPORT)}
                    />
                </View>
            )}
        </>
    );
}

/** An image with pinch zoom and optional guides. It fills its parent. */
export function ImageCanvas(canvasProps: ImageCanvasProps): ReactNode {
    const styles = useStyles();
    const uriQuery = useStoredImageUri(canvasProps.attachment.fileId);
    return (
        <MeasuredView testID="image-canvas" style={styles.canvas}>
            {(containerSize) => (
                <QueryView query={uriQuery}>
                    {(uri) => (
                        <ZoomableImage {...canvasProps} uri={uri} containerSize={containerSize} />
                    )}
                </QueryView>
            )}
        </MeasuredView>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    canvas: { flex: 1, overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.card },
    imageLayer: { flex: 1, pointerEvents: 'none' },
    zoomButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
