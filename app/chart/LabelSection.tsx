import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpText } from '../../src/components/ui/HelpText';
import { IconButton } from '../../src/components/ui/IconButton';
import { ListRow } from '../../src/components/ui/ListRow';
import { useToast } from '../../src/components/ui/overlayContexts';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { SectionLabel } from '../../src/components/ui/SectionLabel';
import {
    addChartLabels,
    deleteChartLabel,
    updateChartLabel,
    type ChartLabel,
} from '../../src/features/chart/chartLabelRepository';
import { ChartTextSheet } from '../../src/features/chart/components/ChartTextSheet';
import { useDataMutation } from '../../src/hooks/useDataMutation';

export function LabelSection({ labels }: { labels: ChartLabel[] }): ReactNode {
    const { t } = useTranslation(['chart', 'common']);
    const showToast = useToast();
    // A new label has no id.
    const [editedLabel, setEditedLabel] = useState<Partial<ChartLabel> | null>(null);
    const otherTexts = labels.filter(({ id }) => id !== editedLabel?.id).map(({ text }) => text);

    const errorMessage = t('common:saveFailed');
    const saveMutation = useDataMutation(
        (context, { id, text }: { id?: string; text: string }) =>
            id === undefined
                ? addChartLabels(context, [text])
                : updateChartLabel(context, { id, text }),
        { errorMessage, onSuccess: () => setEditedLabel(null) },
    );
    const deleteMutation = useDataMutation(deleteChartLabel, {
        errorMessage,
        onSuccess: (_result, { text }) =>
            showToast({
                message: t('labels.deleted'),
                action: { label: t('common:undo'), onPress: () => saveMutation.mutate({ text }) },
            }),
    });

    return (
        <>
            <SectionLabel text={t('labels.title')} />
            <RowGroup>
                {labels.map((label) => (
                    <ListRow
                        key={label.id}
                        title={label.text}
                        onPress={() => setEditedLabel(label)}
                        trailing={
                            <IconButton
                                variant="plain"
                                icon="trash-outline"
                                color="textSecondary"
                                accessibilityLabel={t('labels.delete', { text: label.text })}
                                onPress={() => deleteMutation.mutate(label)}
                            />
                        }
                    />
                ))}
                <ListRow
                    icon="add"
                    title={t('labels.add')}
                    trailingIcon={null}
                    onPress={() => setEditedLabel({})}
                />
            </RowGroup>
            <HelpText text={t(labels.length === 0 ? 'labels.empty' : 'labels.help')} />
            {editedLabel && (
                <ChartTextSheet
                    title={t(editedLabel.id === undefined ? 'labels.add' : 'labels.edit')}
                    fieldLabel={t('labels.text')}
                    initialText={editedLabel.text}
                    requiredMessage={t('labels.required')}
                    duplicates={{ texts: otherTexts, message: t('labels.duplicate') }}
                    submitLabel={t('common:save')}
                    isSubmitting={saveMutation.isPending}
                    onSubmit={(text) => saveMutation.mutate({ id: editedLabel.id, text })}
                    onClose={() => setEditedLabel(null)}
                />
            )}
        </>
    );
}
