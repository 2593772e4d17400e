import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui/Button';
import { FieldRow } from '../../../../components/ui/FieldRow';
import { FormInput } from '../../../../components/ui/FormInput';
import { useDataMutation } from '../../../../hooks/useDataMutation';
import { useDestructiveConfirmation } from '../../../../hooks/useDestructiveConfirmation';
import { useUnsavedInput } from '../../../../hooks/useUnsavedInput';
import {
    deleteBillingService,
    saveBillingService,
    type BillingService,
} from '../../billingServiceRepository';
import { CPT_INPUT, FEE_INPUT } from '../../components/inputPresets';
import { createServiceFormSchema, toServiceFormValues } from '../../lineFormSchema';

interface ServiceFormProps {
    /** Undefined for a new service. */
    service?: BillingService;
    currencyCode: string;
    onDone: () => void;
}

/** The content of a Sheet. */
export function ServiceForm({ service, currencyCode, onDone }: ServiceFormProps): ReactNode {
    const { t } = useTranslation(['billing', 'common']);
    const confirmAction = useDestructiveConfirmation();
    const form = useForm({
        resolver: zodResolver(createServiceFormSchema(currencyCode)),
        defaultValues: toServiceFormValues(service),
    });
    useUnsavedInput(form.formState.isDirty);

    const mutationOptions = { errorMessage: t('common:saveFailed'), onSuccess: onDone };
    const saveMutation = useDataMutation(saveBillingService, mutationOptions);
    const deleteMutation = useDataMutation(deleteBillingService, mutationOptions);
    const submitForm = form.handleSubmit((details) =>
        saveMutation.mutate({ ...details, id: service?.id }),
    );

    function confirmDeletion(serviceId: string): void {
        confirmAction({
            title: t('services.deleteTitle'),
            message: t('settings.issuedUnchanged'),
            confirmLabel: t('common:delete'),
            onConfirm: () => deleteMutation.mutate(serviceId),
        });
    }

    return (
        <>
            <FormInput
                form={form}
                name="description"
                nextName="cpt"
                label={t('line.description')}
                placeholder={t('services.descriptionPlaceholder')}
            />
            <FieldRow>
                <FormInput
                    {...CPT_INPUT}
                    form={form}
                    name="cpt"
                    nextName="feeCents"
                    placeholder={t('line.optional')}
                />
                <FormInput {...FEE_INPUT} form={form} name="feeCents" />
            </FieldRow>
            <Button
                label={t('services.save')}
                isLoading={saveMutation.isPending}
                onPress={() => void submitForm()}
            />
            {service && (
                <Button
                    variant="dangerLink"
                    label={t('services.delete')}
                    onPress={() => confirmDeletion(service.id)}
                />
            )}
        </>
    );
}
