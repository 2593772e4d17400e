import type { ReactNode } from 'react';

import type { ColorName } from '../../../designs/theme';
import { layout, radii } from '../../../designs/tokens';
import { Icon, type IconName } from './Icon';
import { RaisedSurface } from './RaisedSurface';
import { Touchable } from './Touchable';
import { createStyleHook } from './useTheme';

interface IconButtonProps {
    icon: IconName;
    accessibilityLabel: string;
    onPress: () => void;
    variant?: 'raised' | 'primary' | 'plain';
    color?: ColorName;
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    accessibilityLabel,
    onPress,
    variant = 'raised',
    color = variant === 'primary' ? 'primaryButtonText' : 'text',
    isDisabled = false,
}: IconButtonProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={accessibilityLabel}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.disc, variant === 'primary' && styles.primary]}
        >
            {variant === 'raised' && <RaisedSurface />}
            <Icon name={icon} color={color} size="lg" />
        </Touchable>
    );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
    disc: {
        width: layout.touchTarget,
        height: layout.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
    },
    primary: { backgroundColor: colors.primaryButton, boxShadow: shadows.button },
}));
