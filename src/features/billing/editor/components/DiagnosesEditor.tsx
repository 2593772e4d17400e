import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui/Button';
import { Card } from '../../../../components/ui/Card';
import { Sheet } from '../../../../components/ui/Sheet';
import { Typography } from '../../../../components/ui/Typography';
import type { InvoiceKind } from '../../../../database/tables/billing';
import { DiagnosisRow } from '../../components/DiagnosisRow';
import { MAX_DIAGNOSIS_COUNT } from '../../invoice';
import { DiagnosisPicker } from './DiagnosisPicker';

interface DiagnosesEditorProps {
    kind: InvoiceKind;
    icd10: readonly string[];
    onChange: (icd10: string[]) => void;
}

export function DiagnosesEditor({ kind, icd10, onChange }: DiagnosesEditorProps): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'diagnoses' });
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    return (
        <Card
            label={t('title')}
            accessory={
                icd10.length > 0 && (
                    <Typography variant="caption" color="textSecondary">
                        {t('count', { codeCount: icd10.length, max: MAX_DIAGNOSIS_COUNT })}
                    </Typography>
                )
            }
        >
            {icd10.length === 0 && (
                <Typography variant="caption" color="textSecondary">
                    {t(`empty.${kind}`)}
                </Typography>
            )}
            {icd10.map((code, index) => (
                <DiagnosisRow
                    key={code}
                    code={code}
                    index={index}
                    onRemove={() => onChange(icd10.filter((otherCode) => otherCode !== code))}
                />
            ))}
            <Button
                variant="subtle"
                isCompact
                icon="add"
                label={t('add')}
                isDisabled={icd10.length >= MAX_DIAGNOSIS_COUNT}
                onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen && (
                <Sheet title={t('add')} isFullHeight onClose={() => setIsPickerOpen(false)}>
                    <DiagnosisPicker
                        selectedCodes={icd10}
                        onSelect={(code) => {
                            setIsPickerOpen(false);
                            onChange([...new Set([...icd10, code])]);
                        }}
                    />
                </Sheet>
            )}
        </Card>
    );
}
