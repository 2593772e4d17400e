import type { ReactNode } from 'react';
import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { opacities } from '../../../designs/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

/** The base of every control: button role, pressed feedback and disabled appearance. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
    const isMotionReduced = useReducedMotion();
    return (
        <Pressable
            role="button"
            {...pressableProps}
            onPress={() => onPress()}
            style={({ pressed }) => [
                style,
                pressed && styles.pressed,
                pressed && !isMotionReduced && styles.scaled,
                pressableProps.disabled && styles.disabled,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: opacities.pressed },
    scaled: { transform: [{ scale: 0.98 }] },
    disabled: { opacity: opacities.disabled },
});
