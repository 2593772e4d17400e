import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii } from '../../../../../designs/tokens';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { BODY_VIEWS, type ChartView } from '../../../../database/tables/chart';
import type { ChartMark } from '../../chartMark';
import type { ChartEditorState } from '../useChartEditor';

const CHART_VIEWS: ChartView[] = [...BODY_VIEWS, 'custom'];

interface ViewSwitcherProps {
    editor: ChartEditorState;
    previousMarks: readonly ChartMark[];
}

export function ViewSwitcher({ editor, previousMarks }: ViewSwitcherProps): ReactNode {
    const { t } = useTranslation('chart');
    const options = CHART_VIEWS.map((view) => {
        const name = t(`views.${view}`);
        const markCount = editor.marks.filter((mark) => mark.view === view).length;
        return {
            value: view,
            label: markCount > 0 ? t('viewWithCount', { name, markCount }) : name,
        };
    });

    /** The custom view opens on an image that has marks, or else on the list of images. */
    function selectView(view: ChartView): void {
        const firstMark = [...editor.marks, ...previousMarks].find((mark) => mark.view === view);
        editor.selectSurface({ view, customImageId: firstMark?.customImageId ?? null });
    }

    // It scrolls when narrow: a second row would resize the canvas as a mark is added.
    return (
        <ScrollView
            horizontal
            alwaysBounceHorizontal={false}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            style={styles.scrollView}
            contentContainerStyle={styles.content}
        >
            <View style={styles.content}>
                <SegmentedControl
                    accessibilityLabel={t('viewSwitcher')}
                    options={options}
                    value={editor.surface?.view ?? 'custom'}
                    onChange={selectView}
                />
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: { flexGrow: 0, flexShrink: 0, borderRadius: radii.lg },
    content: { flexGrow: 1 },
});
