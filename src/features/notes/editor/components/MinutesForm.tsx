import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui/Button';
import { Chip } from '../../../../components/ui/Chip';
import { ChipGroup } from '../../../../components/ui/ChipGroup';
import { FormInput } from '../../../../components/ui/FormInput';
import { useUnsavedInput } from '../../../../hooks/useUnsavedInput';
import { COMMON_TREATMENT_MINUTES, treatmentMinutesSchema } from '../../treatmentMinutes';

interface MinutesFormProps {
    value: number | null;
    onSubmit: (minutes: number | null) => void;
}

export function MinutesForm({ value, onSubmit }: MinutesFormProps): ReactNode {
    const { t } = useTranslation(['notes', 'common']);
    const form = useForm({
        resolver: zodResolver(treatmentMinutesSchema),
        defaultValues: { minutes: value?.toString() ?? '' },
    });
    const submitForm = form.handleSubmit(({ minutes }) => onSubmit(minutes));
    useUnsavedInput(form.formState.isDirty);

    return (
        <>
            <ChipGroup role="radiogroup" accessibilityLabel={t('visit.minutes')}>
                {COMMON_TREATMENT_MINUTES.map((minutes) => (
                    <Chip
                        key={minutes}
                        role="radio"
                        label={t('visit.minutesValue', { minutes })}
                        isSelected={minutes === value}
                        onPress={() => onSubmit(minutes)}
                    />
                ))}
            </ChipGroup>
            <FormInput
                form={form}
                name="minutes"
                label={t('visit.minutesField')}
                hint={t('visit.minutesHint')}
                inputMode="numeric"
                enterKeyHint="done"
                onSubmitEditing={() => void submitForm()}
            />
            <Button label={t('common:save')} onPress={() => void submitForm()} />
        </>
    );
}
