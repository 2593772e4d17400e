import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../../../../designs/tokens';
import { IconButton } from '../../../../components/ui/IconButton';
import { MeasuredView } from '../../../../components/ui/MeasuredView';
import { Typography } from '../../../../components/ui/Typography';
import { createStyleHook } from '../../../../components/ui/useTheme';
import type { BodyView } from '../../../../database/tables/chart';
import type { ChartSurface } from '../../chartSurface';
import type { ChartEditorState } from '../useChartEditor';
import { ChartCanvas } from './ChartCanvas';
import { RegionSheet } from './RegionSheet';
import { SelectionBar } from './SelectionBar';

function RegionListButton({
    editor,
    view,
}: {
    editor: ChartEditorState;
    view: BodyView;
}): ReactNode {
    const { t } = useTranslation('chart', { keyPrefix: 'regions' });
    const [isOpen, setIsOpen] = useState(false);
    const name =
        editor.tool === 'text' ? editor.labelText : editor.symbols[editor.symbolIndex]?.name;
    return (
        <>
            <IconButton
                icon="list"
                accessibilityLabel={t('open')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <RegionSheet
                    title={name ? t('placeTitle', { name }) : t('placeLabelTitle')}
                    editor={editor}
                    view={view}
                    onSelect={(option) => editor.addMarkInRegion(option.view, option.region)}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

interface SurfacePaneProps {
    editor: ChartEditorState;
    surface: ChartSurface;
    /** Icon buttons to display over the canvas. */
    extraControls: ReactNode;
}

/** The canvas with the controls that overlay it. */
export function SurfacePane({ editor, surface, extraControls }: SurfacePaneProps): ReactNode {
    const { t } = useTranslation('chart');
    const styles = useStyles();
    const { tool, selectedMark, surfaceMarks, previousSurfaceMarks } = editor;
    const isBlank = surfaceMarks.length === 0 && previousSurfaceMarks.length === 0;
    const controls = (
        <>
            {surface.view === 'custom' ? (
                <IconButton
                    icon="images-outline"
                    accessibilityLabel={t('images.showAll')}
                    onPress={() => editor.selectSurface({ view: 'custom', customImageId: null })}
                />
            ) : (
                <RegionListButton editor={editor} view={surface.view} />
            )}
            {extraControls}
        </>
    );
    return (
        <>
            <MeasuredView testID="chart-canvas" style={styles.canvas}>
                {(size) => (
                    <ChartCanvas
                        key={editor.viewportKey}
                        editor={editor}
                        surface={surface}
                        size={size}
                        controls={controls}
                    />
                )}
            </MeasuredView>
            <View style={styles.footer}>
                {selectedMark && <SelectionBar editor={editor} mark={selectedMark} />}
                {isBlank && tool !== 'eraser' && (
                    <Typography variant="caption" color="textSecondary" style={styles.hint}>
                        {t(`hints.${tool}`)}
                    </Typography>
                )}
            </View>
        </>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    canvas: { flex: 1 },
    footer: {
        position: 'absolute',
        left: spacing.sm,
        right: spacing.sm,
        bottom: spacing.sm,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    hint: {
        padding: spacing.sm,
        borderRadius: radii.sm,
        backgroundColor: colors.card,
        pointerEvents: 'none',
    },
}));
