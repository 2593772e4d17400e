import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout, radii } from '../../../../designs/tokens';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { createStyleHook } from '../../../components/ui/useTheme';
import { useServices } from '../../../services/ServicesContext';

const MAX_LABEL_FONT_SCALE = 1.4;

interface ToggleDiscProps {
    /** One character. */
    label: string;
    accessibilityLabel: string;
    role: 'radio' | 'checkbox';
    isSelected: boolean;
    isDisabled?: boolean;
    /** Takes an equal share of its row. */
    grows?: boolean;
    onPress: () => void;
}

export function ToggleDisc({
    label,
    accessibilityLabel,
    role,
    isSelected,
    isDisabled = false,
    grows = false,
    onPress,
}: ToggleDiscProps): ReactNode {
    const styles = useStyles();
    const { haptics } = useServices();
    return (
        <Touchable
            role={role}
            aria-label={accessibilityLabel}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => {
                haptics.playTick();
                onPress();
            }}
            style={[styles.target, grows ? styles.growingTarget : styles.fixedTarget]}
        >
            <View style={[styles.disc, isSelected && styles.selected]}>
                <Typography
                    variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
                    color={isSelected ? 'primaryButtonText' : 'text'}
                    maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                >
                    {label}
                </Typography>
            </View>
        </Touchable>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    target: { height: layout.touchTarget, padding: 3 },
    fixedTarget: { width: layout.touchTarget },
    growingTarget: { flex: 1 },
    disc: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
        backgroundColor: colors.chip,
    },
    selected: { backgroundColor: colors.primaryButton },
}));
