import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui/Button';
import { FieldRow } from '../../../../components/ui/FieldRow';
import { FormInput } from '../../../../components/ui/FormInput';
import { SwitchRow } from '../../../../components/ui/SwitchRow';
import { useUnsavedInput } from '../../../../hooks/useUnsavedInput';
import type { BillingService } from '../../billingServiceRepository';
import { CODE_INPUT, CPT_INPUT, FEE_INPUT } from '../../components/inputPresets';
import type { VisitLine } from '../../invoice';
import type { LineConstraints } from '../../invoiceValidation';
import { createLineFormSchema, toServiceFormValues } from '../../lineFormSchema';
import { getDefaultPointers } from '../invoiceForm';
import { PointerField } from './PointerField';
import { SavedServiceChips } from './SavedServiceChips';

interface LineFormProps {
    invoice: LineConstraints;
    currencyCode: string;
    /** Undefined for a new line. */
    line?: VisitLine;
    savedServices: readonly BillingService[];
    onSubmit: (line: VisitLine, options: { savesService: boolean }) => void;
    onRemove: () => void;
}

/** The content of a Sheet. */
export function LineForm({
    invoice,
    currencyCode,
    line,
    savedServices,
    onSubmit,
    onRemove,
}: LineFormProps): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'line' });
    const [savesService, setSavesService] = useState(false);
    const form = useForm({
        resolver: zodResolver(createLineFormSchema(invoice, currencyCode)),
        defaultValues: {
            ...toServiceFormValues(line),
            modifiers: line?.modifiers.join(' ') ?? '',
            units: String(line?.units ?? 1),
            diagnosisCodes: line?.diagnosisCodes ?? getDefaultPointers(invoice.icd10),
        },
    });
    useUnsavedInput(form.formState.isDirty);

    const description = useWatch({ control: form.control, name: 'description' }).trim();
    const isNewService =
        description !== '' && savedServices.every((service) => service.description !== description);
    const submitForm = form.handleSubmit((newLine) =>
        onSubmit(newLine, { savesService: savesService && isNewService }),
    );

    return (
        <>
            <SavedServiceChips
                services={line ? [] : savedServices}
                onSelect={(service) =>
                    form.reset(
                        { ...form.getValues(), ...toServiceFormValues(service) },
                        { keepDefaultValues: true },
                    )
                }
            />
            <FormInput form={form} name="description" nextName="cpt" label={t('description')} />
            <FieldRow>
                <FormInput
                    {...CPT_INPUT}
                    form={form}
                    name="cpt"
                    nextName="modifiers"
                    placeholder={invoice.kind === 'receipt' ? t('optional') : undefined}
                />
                <FormInput
                    {...CODE_INPUT}
                    form={form}
                    name="modifiers"
                    nextName="units"
                    label={t('modifiers')}
                    placeholder={t('optional')}
                />
            </FieldRow>
            <FieldRow>
                <FormInput
                    form={form}
                    name="units"
                    nextName="feeCents"
                    label={t('units')}
                    inputMode="numeric"
                    selectTextOnFocus
                />
                <FormInput {...FEE_INPUT} form={form} name="feeCents" />
            </FieldRow>
            {invoice.icd10.length > 0 && (
                <PointerField control={form.control} icd10={invoice.icd10} />
            )}
            {isNewService && (
                <SwitchRow
                    title={t('saveService')}
                    isOn={savesService}
                    onChange={setSavesService}
                />
            )}
            <Button label={t(line ? 'update' : 'add')} onPress={() => void submitForm()} />
            {line && <Button variant="dangerLink" label={t('remove')} onPress={onRemove} />}
        </>
    );
}
