import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '../../../designs/theme';
import { iconSizes } from '../../../designs/tokens';
import { maxFontScales } from '../../../designs/typography';
import { useTheme } from './useTheme';

export type IconName = IoniconsIconName;

interface IconProps {
    name: IconName;
    size?: keyof typeof iconSizes;
    color?: ColorName;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactNode {
    const { colors } = useTheme();
    return (
        <Ionicons
            aria-hidden
            name={name}
            size={iconSizes[size]}
            color={colors[color]}
            allowFontScaling
            maxFontSizeMultiplier={maxFontScales.pinned}
        />
    );
}
