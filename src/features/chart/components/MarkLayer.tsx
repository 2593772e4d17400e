import { Fragment, memo, type ReactNode } from 'react';
import { Path, Text } from 'react-native-svg';

import { fontFamilies } from '../../../../designs/typography';
import { useTheme } from '../../../components/ui/useTheme';
import type { Size } from '../../../utils/geometry';
import type { ChartMark } from '../chartMark';
import { getMarkGeometry } from '../markGeometry';
import { LINE_PROPS } from './lineProps';

/** The mark's fields are separate props, so that a recoloured copy of a mark stays memoised. */
type MarkShapeProps = ChartMark & Size & { markScale: number };

const MarkShape = memo(function MarkShape({
    width,
    height,
    markScale,
    ...mark
}: MarkShapeProps): ReactNode {
    const { colors } = useTheme();
    const { path, textLines } = getMarkGeometry(mark, { width, height }, markScale);
    return (
        <>
            <Path testID={`${mark.kind}-mark`} {...LINE_PROPS} {...path} stroke={mark.color} />
            {textLines.map(({ text, outlineWidth, ...line }) => {
                const textProps = { ...line, fontFamily: fontFamilies.semibold };
                // react-native-svg has no paint-order, so the outline is a separate element.
                return (
                    <Fragment key={line.y}>
                        <Text
                            {...textProps}
                            {...LINE_PROPS}
                            textAnchor="middle"
                            stroke={colors.chartFill}
                            strokeWidth={outlineWidth}
                        >
                            {text}
                        </Text>
                        <Text {...textProps} textAnchor="middle" fill={colors.text}>
                            {text}
                        </Text>
                    </Fragment>
                );
            })}
        </>
    );
});

interface MarkLayerProps {
    marks: readonly ChartMark[];
    surface: Size;
    markScale: number;
}

export function MarkLayer({
    marks,
    surface: { width, height },
    markScale,
}: MarkLayerProps): ReactNode {
    return marks.map((mark) => (
        <MarkShape key={mark.id} {...mark} width={width} height={height} markScale={markScale} />
    ));
}
