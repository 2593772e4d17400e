import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Svg } from 'react-native-svg';

import type { ColorName } from '../../../../../designs/theme';
import { iconSizes, layout, radii, spacing } from '../../../../../designs/tokens';
import { Row } from '../../../../components/ui/Flex';
import { Icon } from '../../../../components/ui/Icon';
import { RaisedSurface } from '../../../../components/ui/RaisedSurface';
import { Touchable } from '../../../../components/ui/Touchable';
import { Typography } from '../../../../components/ui/Typography';
import { createStyleHook, useTheme } from '../../../../components/ui/useTheme';
import { LINE_PROPS } from '../../components/lineProps';
import { CHART_TOOLS, type ChartTool, type ToolSettingsState } from '../useToolSettings';

const TOOL_ICONS = { symbol: 'locate-outline', text: 'text-outline', pen: 'pencil' } as const;

/** Ionicons has no eraser. */
const ERASER_ICON_PATH = 'M20 20H9L4 15L14 5L21 12L13 20M8.5 10.5L15.5 17.5';

function ToolIcon({ tool, color }: { tool: ChartTool; color: ColorName }): ReactNode {
    const { colors } = useTheme();
    if (tool !== 'eraser') {
        return <Icon name={TOOL_ICONS[tool]} color={color} size="lg" />;
    }
    return (
        <Svg width={iconSizes.lg} height={iconSizes.lg} viewBox="0 0 24 24">
            <Path {...LINE_PROPS} d={ERASER_ICON_PATH} stroke={colors[color]} strokeWidth={1.6} />
        </Svg>
    );
}

interface ChartToolbarProps {
    settings: ToolSettingsState;
    hasPreviousMarks: boolean;
}

export function ChartToolbar({ settings, hasPreviousMarks }: ChartToolbarProps): ReactNode {
    const { t } = useTranslation('chart');
    const styles = useStyles();
    const { showsPreviousMarks, updateSettings } = settings;
    return (
        <Row gap="sm" align="stretch">
            <Row role="radiogroup" aria-label={t('tools.label')} style={styles.tools}>
                <RaisedSurface />
                {CHART_TOOLS.map((tool) => {
                    const isSelected = tool === settings.tool;
                    return (
                        <Touchable
                            key={tool}
                            role="radio"
                            aria-label={t(`tools.${tool}`)}
                            aria-checked={isSelected}
                            onPress={() => updateSettings({ tool })}
                            style={[styles.tool, isSelected && styles.selectedTool]}
                        >
                            <ToolIcon
                                tool={tool}
                                color={isSelected ? 'primaryButtonText' : 'text'}
                            />
                        </Touchable>
                    );
                })}
            </Row>
            {hasPreviousMarks && (
                <Touchable
                    role="switch"
                    aria-label={t('canvas.previousVisit')}
                    aria-checked={showsPreviousMarks}
                    onPress={() => updateSettings({ showsPreviousMarks: !showsPreviousMarks })}
                    style={styles.toggle}
                >
                    <RaisedSurface />
                    <Icon name={showsPreviousMarks ? 'eye-outline' : 'eye-off-outline'} />
                    <Typography variant="captionMedium" numberOfLines={2}>
                        {t('canvas.previousVisit')}
                    </Typography>
                </Touchable>
            )}
        </Row>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    tools: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.xs },
    tool: {
        width: layout.touchTarget,
        height: layout.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
    },
    selectedTool: { backgroundColor: colors.primaryButton },
    toggle: {
        flexShrink: 1,
        flexBasis: 124,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
    },
}));
