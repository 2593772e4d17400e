import type { ReactNode } from 'react';

import { layout, radii } from '../../../../../designs/tokens';
import { Icon } from '../../../../components/ui/Icon';
import { Touchable } from '../../../../components/ui/Touchable';
import { createStyleHook } from '../../../../components/ui/useTheme';

interface FlagToggleProps {
    accessibilityLabel: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

export function FlagToggle({ accessibilityLabel, isOn, onChange }: FlagToggleProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            role="checkbox"
            aria-label={accessibilityLabel}
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            style={[styles.disc, isOn && styles.selected]}
        >
            <Icon name={isOn ? 'flag' : 'flag-outline'} color={isOn ? 'accentText' : 'text'} />
        </Touchable>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    disc: {
        width: layout.touchTarget,
        height: layout.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
        backgroundColor: colors.chip,
    },
    selected: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
