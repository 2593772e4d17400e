import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../../designs/tokens';
import { Column } from './Flex';
import { LIST_ROW_MIN_HEIGHT } from './ListRow';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { createStyleHook } from './useTheme';

interface SwitchRowProps {
    title: string;
    subtitle?: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
    isDisabled?: boolean;
}

/** The whole row is the touch target. */
export function SwitchRow({
    title,
    subtitle,
    isOn,
    onChange,
    isDisabled = false,
}: SwitchRowProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            role="switch"
            aria-label={title}
            aria-checked={isOn}
            accessibilityHint={subtitle}
            disabled={isDisabled}
            onPress={() => onChange(!isOn)}
            style={styles.row}
        >
            <Column flex={1}>
                <Typography variant="bodyMedium">{title}</Typography>
                {subtitle !== undefined && (
                    <Typography variant="caption" color="textSecondary">
                        {subtitle}
                    </Typography>
                )}
            </Column>
            <View style={[styles.track, isOn && styles.activeTrack]}>
                <View style={styles.thumb} />
            </View>
        </Touchable>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    row: {
        minHeight: LIST_ROW_MIN_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    track: { width: 50, padding: 3, borderRadius: radii.full, backgroundColor: colors.fieldBorder },
    activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.switchThumb },
}));
