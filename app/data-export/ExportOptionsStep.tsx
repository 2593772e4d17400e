import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { HelpText } from '../../src/components/ui/HelpText';
import { OptionList } from '../../src/components/ui/OptionList';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import { TaskScreen } from '../../src/components/ui/TaskScreen';
import type { ExportOptions, ExportResult } from '../../src/features/data-export/exportData';
import { useDataContext } from '../../src/hooks/useDataContext';
import { useWakeLockTask } from '../../src/hooks/useWakeLockTask';
import { StackHeader } from '../navigation/StackHeader';

const FORMATS = [
    { value: 'csv', icon: 'grid-outline' },
    { value: 'json', icon: 'code-slash-outline' },
] as const;

export function ExportOptionsStep({
    onExported,
}: {
    onExported: (result: ExportResult) => void;
}): ReactNode {
    const { t } = useTranslation('dataExport');
    const context = useDataContext();
    const task = useWakeLockTask();
    const [options, setOptions] = useState<ExportOptions>({ format: 'csv', includesFiles: false });

    function startExport(): void {
        task.startTask(async (reportProgress) => {
            const { exportData } = await import('../../src/features/data-export/exportData');
            onExported(await exportData(context, options, reportProgress));
        });
    }

    return (
        <TaskScreen
            task={task}
            header={<StackHeader title={t('title')} />}
            heading={<HelpText text={t('description')} />}
            progressTitle={t('progressTitle')}
            progressMessage={t('progressMessage')}
            errorMessage={t('failed')}
            footer={<Button label={t('start')} onPress={startExport} />}
        >
            <OptionList
                accessibilityLabel={t('format')}
                options={FORMATS.map(({ value, icon }) => ({
                    value,
                    icon,
                    label: t(`formats.${value}.label`),
                    description: t(`formats.${value}.description`),
                }))}
                value={options.format}
                onChange={(format) => setOptions({ ...options, format })}
            />
            <RowGroup>
                <SwitchRow
                    title={t('includeFiles')}
                    subtitle={t('includeFilesDescription')}
                    isOn={options.includesFiles}
                    onChange={(includesFiles) => setOptions({ ...options, includesFiles })}
                />
            </RowGroup>
            <Banner icon="lock-open-outline" message={t('warning')} />
        </TaskScreen>
    );
}
