import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { IMPORT_FIELDS, type ImportField } from '../columnMapping';
import { listColumns } from '../csvColumns';
import type { CsvTable } from '../csvTable';
import type { ImportOptions } from '../importPlan';
import { ColumnPickerSheet } from './ColumnPickerSheet';

interface ColumnMappingFormProps {
    table: CsvTable;
    options: ImportOptions;
    onChange: (options: ImportOptions) => void;
}

/** The content of a Sheet. */
export function ColumnMappingForm({ table, options, onChange }: ColumnMappingFormProps): ReactNode {
    const { t } = useTranslation('clientImport');
    const [editedField, setEditedField] = useState<ImportField | null>(null);
    const columns = listColumns(table, options.hasHeader);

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
                        onChange={(hasHeader) => onChange({ ...options, hasHeader })}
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
            {editedField !== null && (
                <ColumnPickerSheet
                    field={editedField}
                    columns={columns}
                    mapping={options.mapping}
                    onChange={(mapping) => onChange({ ...options, mapping })}
                    onClose={() => setEditedField(null)}
                />
            )}
        </>
    );
}
