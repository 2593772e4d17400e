import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { OptionList } from '../../src/components/ui/OptionList';
import { Screen } from '../../src/components/ui/Screen';
import { IdentityFields } from '../../src/features/practice/components/IdentityFields';
import type { PracticeProfile } from '../../src/features/practice/practice';
import { FORMAT_OPTIONS, PROFESSION_OPTIONS } from '../../src/features/practice/practiceOptions';

interface ProfileStepProps {
    step: 'identity' | 'profession' | 'format';
    header: ReactNode;
    form: UseFormReturn<PracticeProfile>;
    onSubmit: () => void;
}

export function ProfileStep({ step, header, form, onSubmit }: ProfileStepProps): ReactNode {
    const { t } = useTranslation(['firstRun', 'practice', 'common']);
    const profession = useController({ control: form.control, name: 'profession' }).field;
    const defaultFormat = useController({ control: form.control, name: 'defaultFormat' }).field;
    const submitForm = form.handleSubmit(onSubmit);

    return (
        <Screen
            gradient="corner"
            width="form"
            header={header}
            footer={<Button label={t('common:continue')} onPress={() => void submitForm()} />}
        >
            <LargeHeader
                title={t(`${step}.title`)}
                emphasis={t(`${step}.emphasis`)}
                description={t(`${step}.description`)}
            />
            {step === 'identity' && <IdentityFields form={form} />}
            {step === 'profession' && (
                <OptionList
                    accessibilityLabel={t('practice:profession')}
                    options={PROFESSION_OPTIONS}
                    value={profession.value}
                    onChange={profession.onChange}
                />
            )}
            {step === 'format' && (
                <OptionList
                    accessibilityLabel={t('practice:defaultFormat')}
                    options={FORMAT_OPTIONS}
                    value={defaultFormat.value}
                    onChange={defaultFormat.onChange}
                />
            )}
        </Screen>
    );
}
