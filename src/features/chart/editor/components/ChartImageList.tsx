import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../../../designs/tokens';
import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { Separator } from '../../../../components/ui/Separator';
import { VirtualList } from '../../../../components/ui/VirtualList';
import type { ChartEditorState } from '../useChartEditor';
import type { ChartImagePicker } from '../useChartImagePicker';
import { ChartImageRow } from './ChartImageRow';

interface ChartImageListProps {
    editor: ChartEditorState;
    picker: ChartImagePicker;
}

export function ChartImageList({ editor, picker }: ChartImageListProps): ReactNode {
    const { t } = useTranslation('chart', { keyPrefix: 'images' });
    const addButton = (
        <Button
            variant="raised"
            icon="add"
            label={t('add')}
            isLoading={picker.isPicking}
            onPress={() => picker.setIsChoosingSource(true)}
        />
    );
    if (editor.images.length === 0) {
        return (
            <ScrollView contentContainerStyle={styles.emptyContent}>
                <EmptyState
                    icon="image-outline"
                    title={t('emptyTitle')}
                    message={t('emptyMessage')}
                >
                    {addButton}
                </EmptyState>
            </ScrollView>
        );
    }
    return (
        <>
            <VirtualList
                data={editor.images}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <ChartImageRow editor={editor} image={item} />}
                ItemSeparatorComponent={Separator}
            />
            <View style={styles.footer}>{addButton}</View>
        </>
    );
}

const styles = StyleSheet.create({
    emptyContent: { flexGrow: 1 },
    footer: { padding: spacing.lg },
});
