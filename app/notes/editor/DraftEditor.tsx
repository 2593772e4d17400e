import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '../../../designs/tokens';
import { Row } from '../../../src/components/ui/Flex';
import { createStyleHook } from '../../../src/components/ui/useTheme';
import {
    DraftChartEditor,
    DraftChartSummary,
} from '../../../src/features/notes/editor/components/DraftChart';
import { NoteEditorContext } from '../../../src/features/notes/editor/NoteEditorContext';
import { useEditorLifecycle } from '../../../src/features/notes/editor/useEditorLifecycle';
import type { LoadedDraft } from '../../../src/features/notes/loadNote';
import { useHardwareBack } from '../../../src/hooks/useHardwareBack';
import { useIsTablet } from '../../../src/hooks/useIsTablet';
import { useStackNavigation } from '../../navigation/stack';
import { DraftForm } from './DraftForm';

/**
 * The chart is beside the form on a tablet and covers it on a phone. The form stays mounted. If the
 * window becomes narrow, the pane that was touched last stays visible, so rotation loses no input.
 */
export function DraftEditor({ loadedDraft }: { loadedDraft: LoadedDraft }): ReactNode {
    const navigation = useStackNavigation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isTablet = useIsTablet();
    const editor = useEditorLifecycle(loadedDraft);
    const [isChartOpen, setIsChartOpen] = useState(false);
    const isChartVisible = isTablet || isChartOpen;
    const isFormCovered = !isTablet && isChartOpen;

    function openChart(): void {
        Keyboard.dismiss();
        setIsChartOpen(true);
    }

    function closeChart(): void {
        setIsChartOpen(false);
    }

    useHardwareBack(closeChart, isFormCovered);
    useEffect(() => {
        navigation.setOptions({ gestureEnabled: !isChartVisible });
        return () => navigation.setOptions({ gestureEnabled: true });
    }, [navigation, isChartVisible]);

    const paneInsets = {
        paddingTop: insets.top + spacing.lg,
        paddingRight: insets.right + layout.gutter,
        paddingBottom: insets.bottom + spacing.lg,
    };

    return (
        <NoteEditorContext value={editor}>
            <Row flex={1} align="stretch">
                <View aria-hidden={isFormCovered} onTouchStart={closeChart} style={styles.form}>
                    <DraftForm
                        loadedDraft={loadedDraft}
                        chartSummary={!isTablet && <DraftChartSummary onPress={openChart} />}
                    />
                </View>
                {isChartVisible && (
                    <View
                        onTouchStart={() => setIsChartOpen(true)}
                        style={isTablet ? [styles.chartPane, paneInsets] : styles.chartOverlay}
                    >
                        <DraftChartEditor
                            client={loadedDraft.client}
                            onBack={isTablet ? undefined : closeChart}
                        />
                    </View>
                )}
            </Row>
        </NoteEditorContext>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    form: { flex: 1.15 },
    chartPane: {
        flex: 1,
        paddingLeft: layout.gutter,
        borderLeftWidth: 1,
        borderColor: colors.chip,
    },
    chartOverlay: { ...StyleSheet.absoluteFill, zIndex: 1 },
}));
