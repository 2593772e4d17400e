import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { FormInput } from '../../src/components/ui/FormInput';
import { HelpText } from '../../src/components/ui/HelpText';
import { useToast } from '../../src/components/ui/overlayContexts';
import { Screen } from '../../src/components/ui/Screen';
import {
    getBillingDetails,
    saveBillingDetails,
    type BillingDetails,
} from '../../src/features/billing/settings/billingDetails';
import {
    createBillingDetailsSchema,
    toBillingDetailsFormValues,
} from '../../src/features/billing/settings/billingDetailsSchema';
import {
    MoneyCard,
    ProviderCard,
} from '../../src/features/billing/settings/components/BillingDetailCards';
import { SignatureCard } from '../../src/features/billing/settings/components/SignatureCard';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';
import { QueryScreen } from '../navigation/QueryScreen';
import { StackHeader } from '../navigation/StackHeader';

function BillingDetailsForm({ details }: { details: BillingDetails }): ReactNode {
    const { t } = useTranslation(['billing', 'common']);
    const showToast = useToast();
    const form = useForm({
        resolver: zodResolver(createBillingDetailsSchema(details.lastNumber)),
        // On a tablet the page stays mounted while invoices are issued and `nextNumber` changes.
        values: toBillingDetailsFormValues(details),
        resetOptions: { keepDirtyValues: true },
    });
    useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

    const saveMutation = useDataMutation(saveBillingDetails, {
        errorMessage: t('common:saveFailed'),
        onSuccess(_result, changes) {
            form.reset(toBillingDetailsFormValues(changes), { keepDirtyValues: false });
            showToast({ message: t('settings.saved') });
        },
    });
    const submitForm = form.handleSubmit(saveMutation.mutate);

    return (
        <Screen
            width="form"
            header={<StackHeader title={t('settings.title')} />}
            footer={
                <Button
                    label={t('common:save')}
                    isLoading={saveMutation.isPending}
                    onPress={() => void submitForm()}
                />
            }
        >
            <ProviderCard form={form} />
            <SignatureCard fileId={details.signatureFileId} />
            <MoneyCard form={form} />
            <Card label={t('settings.numbering')} gap="md">
                <FormInput
                    form={form}
                    name="nextNumber"
                    label={t('settings.nextNumber')}
                    hint={t('settings.nextNumberHint')}
                    inputMode="numeric"
                />
            </Card>
            <HelpText text={t('settings.issuedUnchanged')} />
        </Screen>
    );
}

export function BillingDetailsPage(): ReactNode {
    return (
        <QueryScreen query={useDataQuery(['billingDetails'], getBillingDetails)}>
            {(details) => <BillingDetailsForm details={details} />}
        </QueryScreen>
    );
}
