import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/ui/Chip';
import { ChipGroup } from '../../../../components/ui/ChipGroup';
import { FieldFrame } from '../../../../components/ui/FieldFrame';
import { toggleItem } from '../../../../utils/arrays';
import { formatDiagnosisPointers, getDiagnosisLetter, type VisitLine } from '../../invoice';
import type { LineFormValues } from '../../lineFormSchema';

interface PointerFieldProps {
    control: Control<LineFormValues, unknown, VisitLine>;
    icd10: readonly string[];
}

/** Selects the diagnoses of a line. The order of selection is their priority. */
export function PointerField({ control, icd10 }: PointerFieldProps): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'line' });
    const { field, fieldState } = useController({ control, name: 'diagnosisCodes' });
    const diagnosisCodes = field.value;
    const pointers = formatDiagnosisPointers({ diagnosisCodes }, icd10);

    return (
        <FieldFrame
            label={t('pointers')}
            hint={pointers ? t('pointerOrder', { pointers }) : t('pointerHint')}
            error={fieldState.error?.message}
        >
            <ChipGroup accessibilityLabel={t('pointers')}>
                {icd10.map((code, index) => (
                    <Chip
                        key={code}
                        role="checkbox"
                        label={`${getDiagnosisLetter(index)} · ${code}`}
                        isSelected={diagnosisCodes.includes(code)}
                        onPress={() => field.onChange(toggleItem(diagnosisCodes, code))}
                    />
                ))}
            </ChipGroup>
        </FieldFrame>
    );
}
