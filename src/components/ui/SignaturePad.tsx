import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { createStore, useStore } from 'zustand';

import { radii, spacing } from '../../../designs/tokens';
import { clampValue, type Point } from '../../utils/geometry';
import { SIGNATURE_CANVAS, type SignatureStroke } from '../../utils/signature';
import { buildStrokePath } from '../../utils/strokePath';
import { Button } from './Button';
import { FieldError, useFieldBoxStyles } from './FieldFrame';
import { Column, Row } from './Flex';
import { Separator } from './Separator';
import { Typography } from './Typography';
import { useTheme } from './useTheme';

const { width: CANVAS_WIDTH, height: CANVAS_HEIGHT } = SIGNATURE_CANVAS;

interface SignaturePadProps {
    accessibilityLabel: string;
    strokes: readonly SignatureStroke[];
    /** Called at the end of each stroke, and with an empty array by the Clear button. */
    onChange: (strokes: SignatureStroke[]) => void;
    error?: string;
}

function toCanvasPoint({ x, y }: Point, padWidth: number): Point {
    const scale = CANVAS_WIDTH / padWidth;
    return {
        x: clampValue(x * scale, 0, CANVAS_WIDTH),
        y: clampValue(y * scale, 0, CANVAS_HEIGHT),
    };
}

const StrokePath = memo(function StrokePath({ stroke }: { stroke: SignatureStroke }): ReactNode {
    return (
        <Path
            d={buildStrokePath(stroke)}
            fill="none"
            stroke={useTheme().colors.text}
            strokeWidth={SIGNATURE_CANVAS.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    );
});

/** Fills its parent's width. Validate with `isValidSignature`; store with `encodeSignature`. */
export function SignaturePad({
    accessibilityLabel,
    strokes,
    onChange,
    error,
}: SignaturePadProps): ReactNode {
    const { t } = useTranslation();
    const boxStyles = useFieldBoxStyles();
    const [padWidth, setPadWidth] = useState<number>(CANVAS_WIDTH);
    // A store, because several gesture events can arrive between two renders.
    const [strokeStore] = useState(() => createStore<SignatureStroke>(() => []));
    const activeStroke = useStore(strokeStore);

    function appendPoint(position: Point): void {
        strokeStore.setState((stroke) => [...stroke, toCanvasPoint(position, padWidth)], true);
    }

    function commitStroke(): void {
        onChange([...strokes, strokeStore.getState()]);
        strokeStore.setState([], true);
    }

    // With minDistance 0 the gesture activates before an enclosing scroll view can.
    const gesture = Gesture.Pan()
        .withTestId('signature-pad')
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(appendPoint)
        .onUpdate(appendPoint)
        .onFinalize(commitStroke);

    return (
        <Column>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="img"
                    aria-label={accessibilityLabel}
                    accessibilityHint={t('signatureScreenReaderHint')}
                    onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
                    style={[boxStyles.box, styles.pad, error !== undefined && boxStyles.invalid]}
                >
                    <Separator />
                    <View style={styles.canvas}>
                        <Svg
                            width="100%"
                            height="100%"
                            viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
                        >
                            {[...strokes, activeStroke].map((stroke, index) => (
                                <StrokePath key={index} stroke={stroke} />
                            ))}
                        </Svg>
                    </View>
                </View>
            </GestureDetector>
            <Row gap="md">
                <Column flex={1}>
                    {error === undefined ? (
                        <Typography variant="caption" color="textSecondary">
                            {t('signatureHint')}
                        </Typography>
                    ) : (
                        <FieldError message={error} />
                    )}
                </Column>
                <Button
                    variant="link"
                    isCompact
                    label={t('clear')}
                    isDisabled={strokes.length === 0}
                    onPress={() => onChange([])}
                />
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create({
    pad: {
        width: '100%',
        aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT,
        justifyContent: 'flex-end',
        paddingVertical: spacing.xxl,
        borderRadius: radii.md,
    },
    canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
