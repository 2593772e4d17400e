import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { FormInput } from '../../../components/ui/FormInput';
import { maskNumericDate, maskPhoneNumber } from '../../../components/ui/inputMasks';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useServices } from '../../../services/ServicesContext';
import type { ClientDetails } from '../client';
import type { ClientFormValues } from '../clientFormSchema';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

export type ClientForm = UseFormReturn<ClientFormValues, unknown, ClientDetails>;

interface ClientFieldsProps {
    form: ClientForm;
    /** Rendered below the name fields. */
    duplicateWarning: ReactNode;
}

export function ClientFields({ form, duplicateWarning }: ClientFieldsProps): ReactNode {
    const { t } = useTranslation('clients');
    const { regionCode } = useServices().locale;
    const { numericDateFormat } = useDateFormatter();

    function getFieldProps(name: keyof ClientFormValues): {
        form: ClientForm;
        name: keyof ClientFormValues;
        label: string;
    } {
        return { form, name, label: t(`fields.${name}`) };
    }

    return (
        <>
            <Card gap="md">
                <FormInput
                    {...getFieldProps('firstName')}
                    {...NAME_INPUT_PROPS}
                    nextName="lastName"
                />
                <FormInput {...getFieldProps('lastName')} {...NAME_INPUT_PROPS} nextName="dob" />
                {duplicateWarning}
                <FormInput
                    {...getFieldProps('dob')}
                    nextName="phone"
                    inputMode="numeric"
                    placeholder={numericDateFormat}
                    formatText={(text, previousText) =>
                        maskNumericDate(text, previousText, numericDateFormat)
                    }
                />
            </Card>
            <Card label={t('form.contactSection')} gap="md">
                <FormInput
                    {...getFieldProps('phone')}
                    nextName="email"
                    inputMode="tel"
                    formatText={(text) => maskPhoneNumber(text, regionCode)}
                />
                <FormInput
                    {...getFieldProps('email')}
                    nextName="address"
                    inputMode="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                />
                <FormInput {...getFieldProps('address')} {...NAME_INPUT_PROPS} multiline />
                <FormInput
                    {...getFieldProps('emergencyContact')}
                    {...NAME_INPUT_PROPS}
                    nextName="alert"
                    placeholder={t('form.emergencyContactPlaceholder')}
                />
            </Card>
            <Card label={t('form.careSection')} gap="md">
                <FormInput {...getFieldProps('alert')} hint={t('form.alertHint')} multiline />
                <FormInput
                    {...getFieldProps('rebookDays')}
                    nextName="insuranceMemberId"
                    hint={t('form.rebookDaysHint')}
                    inputMode="numeric"
                />
                <FormInput
                    {...getFieldProps('insuranceMemberId')}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    enterKeyHint="done"
                />
            </Card>
        </>
    );
}
