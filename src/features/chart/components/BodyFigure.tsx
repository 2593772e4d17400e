import { memo, type ReactNode } from 'react';
import { Path, Text } from 'react-native-svg';

import { fontFamilies } from '../../../../designs/typography';
import { useTheme } from '../../../components/ui/useTheme';
import type { BodyView } from '../../../database/tables/chart';
import { getArtwork } from '../artwork';
import type { ChartMark } from '../chartMark';
import { FIGURE_LABEL_FONT_SIZE, listFigureLayers } from '../figureGeometry';
import { isSameRegion } from '../regions/regionNames';
import { LINE_PROPS } from './lineProps';

const TINT_OPACITY = 0.22;

interface FigureLinesProps {
    view: BodyView;
    /** Points per surface unit. */
    displayScale: number;
}

const FigureFill = memo(function FigureFill({ view }: { view: BodyView }): ReactNode {
    const { colors } = useTheme();
    return <Path d={getArtwork(view).outline} fill={colors.chartFill} />;
});

const FigureLines = memo(function FigureLines({ view, displayScale }: FigureLinesProps): ReactNode {
    const { colors } = useTheme();
    return (
        <>
            {listFigureLayers(view, displayScale).map(({ colorName, ...pathProps }, index) => (
                <Path key={index} {...LINE_PROPS} {...pathProps} stroke={colors[colorName]} />
            ))}
            {getArtwork(view).labels?.map(({ text, x, y }) => (
                <Text
                    key={text}
                    x={x}
                    y={y}
                    textAnchor="middle"
                    fontFamily={fontFamilies.medium}
                    fontSize={FIGURE_LABEL_FONT_SIZE}
                    fill={colors.textSecondary}
                >
                    {text}
                </Text>
            ))}
        </>
    );
});

interface BodyFigureProps extends FigureLinesProps {
    /** The region of each is filled with the mark's colour. */
    tintedMarks: readonly ChartMark[];
}

export function BodyFigure({ view, displayScale, tintedMarks }: BodyFigureProps): ReactNode {
    return (
        <>
            <FigureFill view={view} />
            {getArtwork(view).regions.flatMap((region) => {
                const color = tintedMarks.find((mark) => isSameRegion(region, mark.region))?.color;
                return color === undefined ? (
                    []
                ) : (
                    <Path key={region.id} d={region.path} fill={color} fillOpacity={TINT_OPACITY} />
                );
            })}
            <FigureLines view={view} displayScale={displayScale} />
        </>
    );
}
