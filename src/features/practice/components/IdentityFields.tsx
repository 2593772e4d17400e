import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { FormInput } from '../../../components/ui/FormInput';
import type { PracticeProfile } from '../practice';

export function IdentityFields({ form }: { form: UseFormReturn<PracticeProfile> }): ReactNode {
    const { t } = useTranslation('practice');
    return (
        <Card gap="md">
            <FormInput
                form={form}
                name="name"
                nextName="practitionerName"
                label={t('name')}
                autoCapitalize="words"
            />
            <FormInput
                form={form}
                name="practitionerName"
                nextName="credentials"
                label={t('practitionerName')}
                hint={t('practitionerNameHint')}
                autoCapitalize="words"
                autoComplete="name"
                autoCorrect={false}
            />
            <FormInput
                form={form}
                name="credentials"
                label={t('credentials')}
                placeholder={t('credentialsPlaceholder')}
                autoCapitalize="characters"
                autoCorrect={false}
                enterKeyHint="done"
            />
        </Card>
    );
}
