import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../../../../designs/tokens';
import { Chip } from '../../../../components/ui/Chip';
import { ChipGroup } from '../../../../components/ui/ChipGroup';
import { HelpText } from '../../../../components/ui/HelpText';
import { Touchable } from '../../../../components/ui/Touchable';
import { Typography } from '../../../../components/ui/Typography';
import { createStyleHook } from '../../../../components/ui/useTheme';
import { ColorSwatches } from '../../components/ColorSwatches';
import { SymbolGlyph } from '../../components/SymbolGlyph';
import type { ChartEditorState } from '../useChartEditor';

const TILE_SIZE = 64;

interface ToolOptionsProps {
    editor: ChartEditorState;
}

function SymbolPalette({ editor }: ToolOptionsProps): ReactNode {
    const { t } = useTranslation('chart');
    const styles = useStyles();
    return (
        <ChipGroup role="radiogroup" accessibilityLabel={t('symbols.sectionTitle')} isScrollable>
            {editor.symbols.map((symbol) => {
                const { symbolIndex, name } = symbol;
                const isSelected = symbolIndex === editor.symbolIndex;
                return (
                    <Touchable
                        key={symbolIndex}
                        role="radio"
                        aria-label={name}
                        aria-checked={isSelected}
                        onPress={() => editor.updateSettings({ symbolIndex })}
                        style={[styles.tile, isSelected && styles.selectedTile]}
                    >
                        <SymbolGlyph symbol={symbol} />
                        <Typography
                            variant="footnote"
                            color={isSelected ? 'accentText' : 'text'}
                            numberOfLines={1}
                        >
                            {name}
                        </Typography>
                    </Touchable>
                );
            })}
        </ChipGroup>
    );
}

function LabelPalette({ editor }: ToolOptionsProps): ReactNode {
    const { t } = useTranslation('chart', { keyPrefix: 'labels' });
    return (
        <ChipGroup role="radiogroup" accessibilityLabel={t('title')} isScrollable>
            {[null, ...editor.labels.map(({ text }) => text)].map((labelText) => (
                <Chip
                    key={labelText ?? ''}
                    role="radio"
                    label={labelText ?? t('typeNew')}
                    icon={labelText === null ? 'create-outline' : undefined}
                    isSelected={labelText === editor.labelText}
                    onPress={() => editor.updateSettings({ labelText })}
                />
            ))}
        </ChipGroup>
    );
}

/** Its height is the same for every tool, so that a change of tool does not resize the canvas. */
export function ToolOptions({ editor }: ToolOptionsProps): ReactNode {
    const { t } = useTranslation('chart');
    const styles = useStyles();
    const { tool } = editor;
    return (
        <View style={styles.container}>
            {tool === 'symbol' && <SymbolPalette editor={editor} />}
            {tool === 'text' && <LabelPalette editor={editor} />}
            {tool === 'pen' && (
                <ColorSwatches
                    isScrollable
                    value={editor.penColor}
                    onChange={(penColor) => editor.updateSettings({ penColor })}
                />
            )}
            {tool === 'eraser' && <HelpText text={t('hints.eraser')} />}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    container: { minHeight: TILE_SIZE, justifyContent: 'center' },
    tile: {
        minWidth: TILE_SIZE,
        maxWidth: 3 * TILE_SIZE,
        minHeight: TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: 'transparent',
        backgroundColor: colors.chip,
    },
    selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
