import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { HelpText } from '../../src/components/ui/HelpText';
import { useToast } from '../../src/components/ui/overlayContexts';
import { Screen } from '../../src/components/ui/Screen';
import { SelectField } from '../../src/components/ui/SelectField';
import { updatePracticeProfile } from '../../src/features/practice-setup/setUpPractice';
import { IdentityFields } from '../../src/features/practice/components/IdentityFields';
import { practiceProfileSchema } from '../../src/features/practice/practice';
import { FORMAT_OPTIONS, PROFESSION_OPTIONS } from '../../src/features/practice/practiceOptions';
import { usePractice } from '../../src/features/practice/usePractice';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';
import { StackHeader } from '../navigation/StackHeader';

export function ProfilePage(): ReactNode {
    const { t } = useTranslation(['settings', 'practice', 'common']);
    const showToast = useToast();
    const practice = usePractice();
    const form = useForm({
        resolver: zodResolver(practiceProfileSchema),
        defaultValues: practiceProfileSchema.parse(practice),
    });
    const profession = useController({ control: form.control, name: 'profession' }).field;
    const defaultFormat = useController({ control: form.control, name: 'defaultFormat' }).field;
    useDiscardGuard(form.formState.isDirty);

    const saveMutation = useDataMutation(updatePracticeProfile, {
        errorMessage: t('common:saveFailed'),
        onSuccess(_result, profile) {
            form.reset(profile);
            showToast({ message: t('profile.saved') });
        },
    });
    const submitForm = form.handleSubmit(saveMutation.mutate);

    return (
        <Screen
            width="form"
            header={<StackHeader title={t('profile.title')} />}
            footer={
                <Button
                    label={t('common:save')}
                    isLoading={saveMutation.isPending}
                    onPress={() => void submitForm()}
                />
            }
        >
            <IdentityFields form={form} />
            <HelpText text={t('profile.help')} />
            <Card gap="md">
                <SelectField
                    label={t('practice:profession')}
                    options={PROFESSION_OPTIONS}
                    value={profession.value}
                    onChange={profession.onChange}
                />
                <SelectField
                    label={t('practice:defaultFormat')}
                    options={FORMAT_OPTIONS}
                    value={defaultFormat.value}
                    onChange={defaultFormat.onChange}
                />
            </Card>
        </Screen>
    );
}
