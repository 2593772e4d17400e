import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { layout, spacing } from '../../../designs/tokens';
import { useServices } from '../../services/ServicesContext';
import { clampValue } from '../../utils/geometry';
import { Row } from './Flex';
import { RaisedSurface } from './RaisedSurface';
import { TickBar } from './TickBar';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const THUMB_WIDTH = 18;
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TickSliderProps {
    accessibilityLabel: string;
    /** An integer from 0 to `maxValue`. Null is blank, which differs from 0. */
    value: number | null;
    onChange: (value: number | null) => void;
    maxValue?: number;
}

/** A tap or a drag sets the value; pressing the numeral clears it. It fills its parent's width. */
export function TickSlider({
    accessibilityLabel,
    value,
    onChange,
    maxValue = 10,
}: TickSliderProps): ReactNode {
    const { t } = useTranslation();
    const { haptics } = useServices();
    const [trackWidth, setTrackWidth] = useState(0);
    const stepWidth = (trackWidth - THUMB_WIDTH) / maxValue;

    function selectValue(unclampedValue: number): void {
        const nextValue = clampValue(unclampedValue, 0, maxValue);
        if (nextValue !== value) {
            haptics.playTick();
            onChange(nextValue);
        }
    }

    function selectPosition({ x }: { x: number }): void {
        selectValue(Math.round((x - THUMB_WIDTH / 2) / stepWidth));
    }

    function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
        const step = nativeEvent.actionName === 'increment' ? 1 : -1;
        selectValue(value === null ? 0 : value + step);
    }

    const gesture = Gesture.Race(
        Gesture.Pan()
            .runOnJS(true)
            .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
            .onUpdate(selectPosition),
        Gesture.Tap().runOnJS(true).maxDistance(spacing.md).onStart(selectPosition),
    );

    return (
        <Row style={styles.container}>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <View
                    accessible
                    accessibilityRole="adjustable"
                    aria-label={accessibilityLabel}
                    aria-valuemin={0}
                    aria-valuemax={maxValue}
                    aria-valuenow={value ?? 0}
                    aria-valuetext={value === null ? t('notSet') : String(value)}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={handleAccessibilityAction}
                    onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
                    style={styles.track}
                >
                    <TickBar fraction={value === null ? null : value / maxValue} height={20} />
                    {value !== null && (
                        <View style={[styles.thumb, { left: Math.max(0, value * stepWidth) }]}>
                            <RaisedSurface isThumb />
                        </View>
                    )}
                </View>
            </GestureDetector>
            <Touchable
                aria-label={t('clearValue', { label: accessibilityLabel })}
                disabled={value === null}
                hitSlop={{ right: spacing.lg }}
                onPress={() => onChange(null)}
                style={styles.numeral}
            >
                <Typography variant="heading" align="right">
                    {value ?? '–'}
                </Typography>
            </Touchable>
        </Row>
    );
}

const styles = StyleSheet.create({
    container: { width: '100%', flexShrink: 1 },
    track: {
        flex: 1,
        height: layout.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: THUMB_WIDTH / 2,
    },
    thumb: { position: 'absolute', width: THUMB_WIDTH, height: 32 },
    numeral: { minWidth: spacing.xxl, minHeight: layout.touchTarget, justifyContent: 'center' },
});
