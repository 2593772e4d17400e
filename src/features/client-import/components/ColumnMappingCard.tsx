import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { FieldError } from '../../../components/ui/FieldFrame';
import { Sheet } from '../../../components/ui/Sheet';
import { Typography } from '../../../components/ui/Typography';
import { hasNameColumn, listMappedFields } from '../columnMapping';
import { listColumns } from '../csvColumns';
import type { CsvTable } from '../csvTable';
import type { ImportOptions } from '../importPlan';
import { ColumnMappingForm } from './ColumnMappingForm';

interface ColumnMappingCardProps {
    table: CsvTable;
    options: ImportOptions;
    onChange: (options: ImportOptions) => void;
}

/** Summarises which columns are imported, and opens the mapping in a sheet. */
export function ColumnMappingCard({ table, options, onChange }: ColumnMappingCardProps): ReactNode {
    const { t } = useTranslation('clientImport');
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { mapping, hasHeader } = options;
    const fieldLabels = listMappedFields(mapping).map((field) => t(`fields.${field}`));
    const mappedIndexes = Object.values(mapping).flat();
    const ignoredLabels = listColumns(table, hasHeader)
        .filter(({ index, sampleText }) => sampleText !== '' && !mappedIndexes.includes(index))
        .map(({ label }) => label);

    return (
        <Card label={t('columns.title')}>
            {hasNameColumn(mapping) ? (
                <Typography>{fieldLabels.join(', ')}</Typography>
            ) : (
                <FieldError message={t('errors.noNameColumn')} />
            )}
            {ignoredLabels.length > 0 && (
                <Typography variant="caption" color="textSecondary" numberOfLines={4}>
                    {t('columns.ignored', { labels: ignoredLabels.join(', ') })}
                </Typography>
            )}
            <Button
                variant={hasNameColumn(mapping) ? 'subtle' : 'accent'}
                isCompact
                icon="swap-horizontal"
                label={t('columns.edit')}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <Sheet title={t('columns.edit')} onClose={() => setIsSheetOpen(false)}>
                    <ColumnMappingForm table={table} options={options} onChange={onChange} />
                    <Button label={t('columns.apply')} onPress={() => setIsSheetOpen(false)} />
                </Sheet>
            )}
        </Card>
    );
}
