import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { markColors, type MarkColorName } from '../../../../designs/markColors';
import { layout, radii, spacing } from '../../../../designs/tokens';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';

const COLOR_NAMES = Object.keys(markColors) as MarkColorName[];

interface ColorSwatchesProps {
    value: string;
    onChange: (color: string) => void;
    isScrollable?: boolean;
}

export function ColorSwatches({ value, onChange, isScrollable }: ColorSwatchesProps): ReactNode {
    const { t } = useTranslation('chart');
    return (
        <ChipGroup role="radiogroup" accessibilityLabel={t('color')} isScrollable={isScrollable}>
            {COLOR_NAMES.map((colorName) => {
                const color = markColors[colorName];
                const isSelected = color === value;
                return (
                    <Touchable
                        key={colorName}
                        role="radio"
                        aria-label={t(`colors.${colorName}`)}
                        aria-checked={isSelected}
                        onPress={() => onChange(color)}
                        style={[styles.target, isSelected && { borderColor: color }]}
                    >
                        <View style={[styles.swatch, { backgroundColor: color }]}>
                            {isSelected && <Icon name="checkmark" color="paper" />}
                        </View>
                    </Touchable>
                );
            })}
        </ChipGroup>
    );
}

const styles = StyleSheet.create({
    target: {
        width: layout.touchTarget,
        height: layout.touchTarget,
        padding: spacing.xs,
        borderRadius: radii.full,
        borderWidth: 2,
        borderColor: 'transparent',
    },
    swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
