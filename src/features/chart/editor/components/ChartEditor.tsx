import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radii, spacing } from '../../../../../designs/tokens';
import { maxFontScales } from '../../../../../designs/typography';
import { Card } from '../../../../components/ui/Card';
import { Column } from '../../../../components/ui/Flex';
import { MaxFontScaleContext } from '../../../../components/ui/fontScale';
import { IconButton } from '../../../../components/ui/IconButton';
import { QueryView } from '../../../../components/ui/QueryView';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { useChartResources, type ChartResources } from '../../useChartResources';
import { useChartEditor, type ControlledMarks } from '../useChartEditor';
import { useChartImagePicker } from '../useChartImagePicker';
import type { MarkHistory } from '../useMarkHistory';
import { ChartImageList } from './ChartImageList';
import { ChartToolbar } from './ChartToolbar';
import { NewImageSheets } from './NewImageSheets';
import { PendingLabelSheet } from './PendingLabelSheet';
import { SurfacePane } from './SurfacePane';
import { ToolOptions } from './ToolOptions';
import { ViewSwitcher } from './ViewSwitcher';

interface ChartEditorProps extends ControlledMarks {
    clientId: string;
    /** Stores unsaved work, because Android can destroy the activity behind the camera. */
    onBeforePickImage?: () => Promise<unknown>;
    /** With it the editor is a whole screen; without it, a pane that fills its parent. */
    header?: { subtitle: string; onBack: () => void };
}

function HistoryButtons({ history }: { history: MarkHistory }): ReactNode {
    const { t } = useTranslation(['chart', 'common']);
    return (
        <>
            <IconButton
                icon="arrow-undo-outline"
                accessibilityLabel={t('common:undo')}
                isDisabled={!history.canUndo}
                onPress={history.undoEdit}
            />
            <IconButton
                icon="arrow-redo-outline"
                accessibilityLabel={t('canvas.redo')}
                isDisabled={!history.canRedo}
                onPress={history.redoEdit}
            />
        </>
    );
}

function LoadedChartEditor({
    resources,
    header,
    marks,
    previousMarks,
    onChange,
    clientId,
    onBeforePickImage,
}: ChartEditorProps & { resources: ChartResources }): ReactNode {
    const { t } = useTranslation('chart');
    const insets = useSafeAreaInsets();
    const editor = useChartEditor({ marks, previousMarks, onChange }, resources);
    const imagePicker = useChartImagePicker(onBeforePickImage);
    const { surface } = editor;
    const historyButtons = <HistoryButtons history={editor.history} />;

    const content = (
        <Column flex={1} gap="sm">
            <ViewSwitcher editor={editor} previousMarks={previousMarks} />
            <Card style={styles.card}>
                <View style={styles.cardContent}>
                    {surface ? (
                        <SurfacePane
                            editor={editor}
                            surface={surface}
                            extraControls={header ? null : historyButtons}
                        />
                    ) : (
                        <ChartImageList editor={editor} picker={imagePicker} />
                    )}
                </View>
            </Card>
            {surface && <ToolOptions editor={editor} />}
            {surface && (
                <ChartToolbar settings={editor} hasPreviousMarks={previousMarks.length > 0} />
            )}
        </Column>
    );
    // The sheets are outside the conditional, so that rotation does not remount their input.
    return (
        <>
            {header === undefined ? (
                content
            ) : (
                <Screen
                    isScrollable={false}
                    resizesForKeyboard={false}
                    header={
                        <ScreenHeader title={t('title')} {...header} actions={historyButtons} />
                    }
                >
                    <View
                        style={[
                            styles.screenContent,
                            { paddingBottom: insets.bottom + spacing.md },
                        ]}
                    >
                        {content}
                    </View>
                </Screen>
            )}
            <PendingLabelSheet editor={editor} />
            <NewImageSheets clientId={clientId} editor={editor} picker={imagePicker} />
        </>
    );
}

/** A controlled editor. Its host stores `marks` and disables the swipe-back gesture. */
export function ChartEditor(props: ChartEditorProps): ReactNode {
    const { t } = useTranslation('chart');
    const query = useChartResources(props.clientId);
    const content = (
        <QueryView query={query}>
            {(resources) => (
                <MaxFontScaleContext value={maxFontScales.pinned}>
                    <LoadedChartEditor {...props} resources={resources} />
                </MaxFontScaleContext>
            )}
        </QueryView>
    );
    return query.data === undefined && props.header ? (
        <Screen header={<ScreenHeader title={t('title')} {...props.header} />}>{content}</Screen>
    ) : (
        content
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, padding: 0 },
    cardContent: { flex: 1, overflow: 'hidden', borderRadius: radii.lg },
    screenContent: { flex: 1, paddingHorizontal: layout.gutter, paddingTop: spacing.xs },
});
