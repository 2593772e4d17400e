import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout, radii, spacing } from '../../../designs/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PlainInput, type PlainInputProps } from './PlainInput';
import { createStyleHook } from './useTheme';

interface SearchFieldProps extends Omit<PlainInputProps, 'accessibilityLabel'> {
    /** The accessibility label, and the default placeholder. */
    label: string;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View style={styles.field}>
            <Icon name="search-outline" color="textSecondary" />
            <PlainInput
                role="searchbox"
                accessibilityLabel={label}
                placeholder={label}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                {...inputProps}
                style={styles.input}
            />
            {inputProps.value !== '' && (
                <IconButton
                    variant="plain"
                    icon="close-circle"
                    color="textSecondary"
                    accessibilityLabel={t('clearSearch')}
                    onPress={() => inputProps.onChangeText('')}
                />
            )}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.lg,
        borderRadius: radii.full,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.card,
    },
    input: { flex: 1, minWidth: 0, minHeight: layout.touchTarget, marginRight: spacing.md },
}));
