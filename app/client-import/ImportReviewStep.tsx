import { useQueryClient } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { IconButton } from '../../src/components/ui/IconButton';
import { ProgressCard } from '../../src/components/ui/ProgressCard';
import { QueryView } from '../../src/components/ui/QueryView';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Screen } from '../../src/components/ui/Screen';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import { TaskFailureBanner } from '../../src/components/ui/TaskFailureBanner';
import { ColumnMappingCard } from '../../src/features/client-import/components/ColumnMappingCard';
import { DateOrderQuestion } from '../../src/features/client-import/components/DateOrderQuestion';
import { ImportRowList } from '../../src/features/client-import/components/ImportRowList';
import { importClients, previewImport } from '../../src/features/client-import/importClients';
import {
    getDefaultImportOptions,
    type ImportPlan,
} from '../../src/features/client-import/importPlan';
import type { ImportFile } from '../../src/features/client-import/readImportFile';
import { useCancellableTask } from '../../src/hooks/useCancellableTask';
import { useDataContext } from '../../src/hooks/useDataContext';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import type { ReportProgress } from '../../src/utils/task';
import { StackHeader } from '../navigation/StackHeader';

interface ImportReviewStepProps {
    file: ImportFile;
    onImported: (plan: ImportPlan) => void;
    onRestart: () => void;
}

export function ImportReviewStep({
    file: { fileName, table },
    onImported,
    onRestart,
}: ImportReviewStepProps): ReactNode {
    const { t } = useTranslation('clientImport');
    const context = useDataContext();
    const queryClient = useQueryClient();
    const { state, startTask, cancelTask } = useCancellableTask();
    const [options, setOptions] = useState(() => getDefaultImportOptions(table));
    // Identifies `table`, which is too large for a query key.
    const tableId = useId();
    const query = useDataQuery(
        ['importPreview', tableId, options],
        () => previewImport(context, table, options),
        { keepsPreviousData: true },
    );
    const acceptedCount = query.data?.accepted.length ?? 0;

    async function runImport(reportProgress: ReportProgress): Promise<void> {
        onImported(await importClients(context, table, options, reportProgress));
        await queryClient.invalidateQueries({
            predicate: ({ queryKey }) => !queryKey.includes(tableId),
        });
    }

    if (state.status === 'running') {
        return (
            <Screen width="form" header={<StackHeader title={t('title')} subtitle={fileName} />}>
                <ProgressCard
                    title={t('review.progressTitle')}
                    message={t('review.progressMessage')}
                    fraction={state.fraction}
                    onCancel={cancelTask}
                />
            </Screen>
        );
    }
    return (
        <Screen
            width="form"
            isScrollable={false}
            header={
                <StackHeader
                    title={t('title')}
                    subtitle={fileName}
                    actions={
                        <IconButton
                            icon="folder-open-outline"
                            accessibilityLabel={t('file.chooseAnother')}
                            onPress={onRestart}
                        />
                    }
                />
            }
            footer={
                <>
                    <TaskFailureBanner state={state} errorMessage={t('errors.importFailed')} />
                    <Button
                        label={t('review.submit', { count: acceptedCount })}
                        isDisabled={acceptedCount === 0 || query.isPlaceholderData}
                        onPress={() => startTask(runImport)}
                    />
                </>
            }
        >
            <QueryView query={query}>
                {(plan) => (
                    <ImportRowList plan={plan}>
                        {plan.ambiguousDateText !== null && (
                            <DateOrderQuestion
                                exampleText={plan.ambiguousDateText}
                                value={options.dateOrder}
                                onChange={(dateOrder) => setOptions({ ...options, dateOrder })}
                            />
                        )}
                        <ColumnMappingCard table={table} options={options} onChange={setOptions} />
                        {plan.hasInvalidValues && (
                            <RowGroup>
                                <SwitchRow
                                    title={t('review.omitsInvalidValues')}
                                    subtitle={t('review.omitsInvalidValuesHint')}
                                    isOn={options.omitsInvalidValues}
                                    onChange={(omitsInvalidValues) =>
                                        setOptions({ ...options, omitsInvalidValues })
                                    }
                                />
                            </RowGroup>
                        )}
                    </ImportRowList>
                )}
            </QueryView>
        </Screen>
    );
}
