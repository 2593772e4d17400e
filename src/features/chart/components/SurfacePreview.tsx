import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MeasuredView } from '../../../components/ui/MeasuredView';
import type { Size } from '../../../utils/geometry';
import { FITTED_VIEWPORT, getContentRect } from '../../../utils/viewport';
import type { MarkedSurface } from '../chartSurface';
import { getInitialViewport } from '../chartViewport';
import { getMarkScale, type ChartDisplay } from '../markGeometry';
import { BodyFigure } from './BodyFigure';
import { MarkLayer } from './MarkLayer';
import { SurfaceImage } from './SurfaceImage';
import { SurfaceSvg } from './SurfaceSvg';

interface SurfacePreviewProps {
    surface: MarkedSurface;
    display: ChartDisplay;
    style: StyleProp<ViewStyle>;
}

/** A static rendering of a surface. A figure is zoomed towards its marks. */
export function SurfacePreview({ surface, display, style }: SurfacePreviewProps): ReactNode {
    const { view, marks, imageFileId } = surface;

    function renderContent(size: Size): ReactNode {
        const layout = { containerSize: size, contentSize: surface };
        const viewport = view === 'custom' ? FITTED_VIEWPORT : getInitialViewport(marks, layout);
        const contentRect = getContentRect(viewport, layout);
        const displayScale = contentRect.width / surface.width;
        const markScale = getMarkScale(displayScale, display);
        return (
            <>
                {imageFileId !== null && <SurfaceImage fileId={imageFileId} rect={contentRect} />}
                <SurfaceSvg size={size} surface={surface} contentRect={contentRect}>
                    {view !== 'custom' && (
                        <BodyFigure view={view} displayScale={displayScale} tintedMarks={marks} />
                    )}
                    <MarkLayer marks={marks} surface={surface} markScale={markScale} />
                </SurfaceSvg>
            </>
        );
    }

    return (
        <MeasuredView aria-hidden style={[styles.container, style]}>
            {renderContent}
        </MeasuredView>
    );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden', pointerEvents: 'none' } });
