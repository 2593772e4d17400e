import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout, radii } from '../../../designs/tokens';
import { Typography } from './Typography';
import { createStyleHook } from './useTheme';

function getInitials(name: string): string {
    const initials = name.split(/\s+/).map((namePart) => [...namePart][0]);
    return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function InitialsAvatar({ name }: { name: string }): ReactNode {
    const styles = useStyles();
    return (
        <View aria-hidden style={styles.disc}>
            <Typography variant="captionStrong" maxFontSizeMultiplier={1}>
                {getInitials(name)}
            </Typography>
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    disc: {
        width: layout.compactControlHeight,
        height: layout.compactControlHeight,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
        backgroundColor: colors.chip,
    },
}));
