import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Flex';
import { HelpText } from '../../../components/ui/HelpText';
import { OptionCard } from '../../../components/ui/OptionCard';
import { Sheet } from '../../../components/ui/Sheet';
import {
    MULTI_COLUMN_MODES,
    toggleColumn,
    type ColumnMapping,
    type ImportField,
} from '../columnMapping';
import type { CsvColumn } from '../csvColumns';

interface ColumnPickerSheetProps {
    field: ImportField;
    columns: readonly CsvColumn[];
    mapping: ColumnMapping;
    onChange: (mapping: ColumnMapping) => void;
    onClose: () => void;
}

export function ColumnPickerSheet({
    field,
    columns,
    mapping,
    onChange,
    onClose,
}: ColumnPickerSheetProps): ReactNode {
    const { t } = useTranslation(['clientImport', 'common']);
    const mode = MULTI_COLUMN_MODES[field] ?? 'single';

    function selectColumn(columnIndex: number): void {
        onChange(toggleColumn(mapping, field, columnIndex));
        if (mode === 'single') {
            onClose();
        }
    }

    return (
        <Sheet title={t(`fields.${field}`)} onClose={onClose}>
            <HelpText text={t(`columns.modes.${mode}`)} />
            <Column gap="sm">
                {columns.map(({ index, label, sampleText }) => (
                    <OptionCard
                        key={index}
                        role="checkbox"
                        label={label}
                        description={sampleText || t('columns.noSample')}
                        isSelected={mapping[field].includes(index)}
                        onPress={() => selectColumn(index)}
                    />
                ))}
            </Column>
            {mode !== 'single' && <Button label={t('common:done')} onPress={onClose} />}
        </Sheet>
    );
}
