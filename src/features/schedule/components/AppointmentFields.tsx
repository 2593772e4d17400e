import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { layout } from '../../../../designs/tokens';
import { Card } from '../../../components/ui/Card';
import { DateField } from '../../../components/ui/DateField';
import { FieldRow } from '../../../components/ui/FieldRow';
import { FormInput } from '../../../components/ui/FormInput';
import { InputField } from '../../../components/ui/InputField';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { SelectField } from '../../../components/ui/SelectField';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { Booking, TimeSlot } from '../appointment';
import { listFormSlots, type AppointmentFormValues } from '../appointmentFormSchema';
import { REMINDER_OPTIONS } from '../reminderOptions';
import { ClientField } from './ClientField';
import { OverlapBanner } from './OverlapBanner';
import { TimeField } from './TimeField';

const DEFAULT_VISIT_COUNT_TEXT = '4';
const DURATION_OPTIONS = ['15', '30', '45', '60', '90'].map((value) => ({ value, label: value }));

interface FormProps {
    form: UseFormReturn<AppointmentFormValues, unknown, Booking>;
}

function RepeatFields({ form, slots }: FormProps & { slots: TimeSlot[] }): ReactNode {
    const { t } = useTranslation('schedule', { keyPrefix: 'form' });
    const formatter = useDateFormatter();
    const { field, fieldState } = useController({ control: form.control, name: 'visitCount' });
    const lastStart = slots.at(-1)?.start;
    return (
        <>
            <SwitchRow
                title={t('repeat')}
                isOn={field.value !== null}
                onChange={(isOn) => field.onChange(isOn ? DEFAULT_VISIT_COUNT_TEXT : null)}
            />
            {field.value !== null && (
                <InputField
                    label={t('visitCount')}
                    inputMode="numeric"
                    selectTextOnFocus
                    hint={lastStart && t('lastVisit', { date: formatter.formatDate(lastStart) })}
                    error={fieldState.error?.message}
                    value={field.value}
                    onChangeText={field.onChange}
                />
            )}
        </>
    );
}

interface AppointmentFieldsProps extends FormProps {
    /** Set when editing: the client is then fixed, and the appointment cannot repeat. */
    appointmentId?: string;
}

export function AppointmentFields({ form, appointmentId }: AppointmentFieldsProps): ReactNode {
    const { t } = useTranslation('schedule', { keyPrefix: 'form' });
    const { control } = form;
    const client = useController({ control, name: 'clientId' });
    const date = useController({ control, name: 'date' }).field;
    const time = useController({ control, name: 'time' }).field;
    const duration = useController({ control, name: 'durationMin' }).field;
    const reminder = useController({ control, name: 'reminderMin' }).field;
    const slots = listFormSlots({
        date: date.value,
        time: time.value,
        durationMin: duration.value,
        visitCount: useWatch({ control, name: 'visitCount' }),
    });
    const isNew = appointmentId === undefined;

    return (
        <>
            <Card gap="md">
                {isNew && (
                    <ClientField
                        label={t('client')}
                        error={client.fieldState.error?.message}
                        clientId={client.field.value}
                        onChange={client.field.onChange}
                    />
                )}
                <FieldRow minFieldWidth={layout.dateFieldMinWidth}>
                    <DateField label={t('date')} value={date.value} onChange={date.onChange} />
                    <TimeField
                        label={t('time')}
                        date={date.value}
                        value={time.value}
                        onChange={time.onChange}
                    />
                </FieldRow>
                <OverlapBanner slots={slots} appointmentId={appointmentId} />
                <FormInput
                    form={form}
                    name="durationMin"
                    label={t('duration')}
                    inputMode="numeric"
                    selectTextOnFocus
                />
                <SegmentedControl
                    accessibilityLabel={t('commonDurations')}
                    options={DURATION_OPTIONS}
                    value={duration.value}
                    onChange={duration.onChange}
                />
            </Card>
            <Card gap="xs">
                <SelectField
                    label={t('reminder')}
                    options={REMINDER_OPTIONS}
                    value={reminder.value}
                    onChange={reminder.onChange}
                />
                {isNew && <RepeatFields form={form} slots={slots} />}
            </Card>
        </>
    );
}
