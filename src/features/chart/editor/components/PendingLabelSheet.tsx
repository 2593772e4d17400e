import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataMutation } from '../../../../hooks/useDataMutation';
import { addChartLabels } from '../../chartLabelRepository';
import { ChartTextSheet } from '../../components/ChartTextSheet';
import type { ChartEditorState } from '../useChartEditor';

export function PendingLabelSheet({ editor }: { editor: ChartEditorState }): ReactNode {
    const { t } = useTranslation(['chart', 'common']);
    const saveMutation = useDataMutation(addChartLabels, { errorMessage: t('common:saveFailed') });
    if (editor.pendingLabelLocation === null) {
        return null;
    }
    return (
        <ChartTextSheet
            title={t('tools.text')}
            fieldLabel={t('labels.text')}
            requiredMessage={t('labels.required')}
            option={{ title: t('labels.saveOption') }}
            submitLabel={t('labels.add')}
            onSubmit={(text, shouldSave) => {
                editor.resolvePendingLabel(text);
                if (shouldSave) {
                    saveMutation.mutate([text]);
                }
            }}
            onClose={() => editor.resolvePendingLabel(null)}
        />
    );
}
