import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useUnsavedInput } from '../../../hooks/useUnsavedInput';
import { IMPORT_FIELDS, type ImportField } from '../columnMapping';
import { listColumns } from '../csvColumns';
import type { CsvTable } from '../csvTable';
import type { ImportOptions } from '../importPlan';
import { ColumnPickerSheet } from './ColumnPickerSheet';

interface ColumnMappingFormProps {
    table: CsvTable;
    initialOptions: ImportOptions;
    onSubmit: (options: ImportOptions) => void;
}

/** The content of a Sheet. */
export function ColumnMappingForm({
    table,
    initialOptions,
    onSubmit,
}: ColumnMappingFormProps): ReactNode {
    const { t } = useTranslation('clientImport');
    const [options, setOptions] = useState(initialOptions);
    const [editedField, setEditedField] = useState<ImportField | null>(null);
    const columns = listColumns(table, options.hasHeader);
    useUnsavedInput(options !== initialOptions);

    function describeColumns(field: ImportField): string {
        const labels = options.mapping[field].map((index) => columns[index]?.label).join(', ');
        return labels === '' ? t('columns.unmapped') : t('columns.source', { labels });
    }

    return (
        <>
            <RowGroup>
                {!table.isHeaderRecognized && (
                    <SwitchRow
                        title={t('columns.hasHeader')}
                        isOn={options.hasHeader}
                        onChange={(hasHeader) => setOptions({ ...options, hasHeader })}
                    />
                )}
                {IMPORT_FIELDS.map((field) => (
                    <ListRow
                        key={field}
                        icon={
                            options.mapping[field].length > 0
                                ? 'checkmark-circle'
                                : 'ellipse-outline'
                        }
                        title={t(`fields.${field}`)}
                        subtitle={describeColumns(field)}
                        onPress={() => setEditedField(field)}
                    />
                ))}
            </RowGroup>
            <Button label={t('columns.apply')} onPress={() => onSubmit(options)} />
            {editedField !== null && (
                <ColumnPickerSheet
                    field={editedField}
                    columns={columns}
                    mapping={options.mapping}
                    onChange={(mapping) => setOptions({ ...options, mapping })}
                    onClose={() => setEditedField(null)}
                />
            )}
        </>
    );
}
