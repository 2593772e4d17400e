import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/ui/Card';
import { FieldRow } from '../../../../components/ui/FieldRow';
import { FormInput } from '../../../../components/ui/FormInput';
import type { Option } from '../../../../components/ui/option';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { SelectField } from '../../../../components/ui/SelectField';
import { SwitchRow } from '../../../../components/ui/SwitchRow';
import { useServices } from '../../../../services/ServicesContext';
import { CODE_INPUT } from '../../components/inputPresets';
import type { BillingDetailChanges } from '../billingDetails';
import type { BillingDetailsFormValues } from '../billingDetailsSchema';

interface BillingCardProps {
    form: UseFormReturn<BillingDetailsFormValues, unknown, BillingDetailChanges>;
}

export function ProviderCard({ form }: BillingCardProps): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'settings' });
    return (
        <Card label={t('provider')} gap="md">
            <FormInput
                form={form}
                name="npi"
                nextName="taxId"
                label={t('npi')}
                hint={t('npiHint')}
                inputMode="numeric"
            />
            <FormInput
                {...CODE_INPUT}
                form={form}
                name="taxId"
                nextName="licenceText"
                label={t('taxId')}
                hint={t('taxIdHint')}
            />
            <FormInput
                form={form}
                name="licenceText"
                label={t('licences')}
                hint={t('licencesHint')}
                autoCorrect={false}
                multiline
            />
        </Card>
    );
}

/** The named currencies, preceded by the device's and the selected one if they have no name. */
function useCurrencyOptions(selectedCode: string): Option<string>[] {
    const { t } = useTranslation('billing');
    const deviceCode = useServices().locale.currencyCode ?? selectedCode;
    const names: Record<string, string> = t('currencies', { returnObjects: true });
    const unnamedCodes = [...new Set([deviceCode, selectedCode])].filter((code) => !names[code]);
    return [
        ...unnamedCodes.map((code) => ({ value: code, label: code })),
        ...Object.entries(names).map(([code, name]) => ({
            value: code,
            label: `${name} (${code})`,
        })),
    ];
}

export function MoneyCard({ form }: BillingCardProps): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'settings' });
    const { control } = form;
    const currencyCode = useController({ control, name: 'currencyCode' }).field;
    const chargesTax = useController({ control, name: 'chargesTax' }).field;
    const isTaxIncluded = useController({ control, name: 'isTaxIncluded' }).field;
    const currencyOptions = useCurrencyOptions(currencyCode.value);
    return (
        <Card label={t('money')} gap="md">
            <SelectField
                label={t('currency')}
                options={currencyOptions}
                value={currencyCode.value}
                onChange={currencyCode.onChange}
            />
            <SwitchRow
                title={t('chargesTax')}
                subtitle={t('chargesTaxHint')}
                isOn={chargesTax.value}
                onChange={chargesTax.onChange}
            />
            {chargesTax.value && (
                <>
                    <FieldRow>
                        <FormInput
                            form={form}
                            name="taxLabel"
                            nextName="taxRate"
                            label={t('taxLabel')}
                            placeholder={t('taxLabelPlaceholder')}
                            autoCorrect={false}
                        />
                        <FormInput
                            form={form}
                            name="taxRate"
                            label={t('taxRate')}
                            inputMode="decimal"
                        />
                    </FieldRow>
                    <SegmentedControl
                        accessibilityLabel={t('taxMode')}
                        options={[
                            { value: false, label: t('taxAdded') },
                            { value: true, label: t('taxIncluded') },
                        ]}
                        value={isTaxIncluded.value}
                        onChange={isTaxIncluded.onChange}
                    />
                </>
            )}
        </Card>
    );
}
