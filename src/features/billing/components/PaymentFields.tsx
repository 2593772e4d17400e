import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { DateField } from '../../../components/ui/DateField';
import { FieldFrame } from '../../../components/ui/FieldFrame';
import { InputField } from '../../../components/ui/InputField';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { PAYMENT_METHODS } from '../../../database/tables/billing';
import { useToday } from '../../../hooks/useCurrentTime';
import type { CalendarDate } from '../../../utils/dates';
import { PAYMENT_STATUSES, type PaymentInput } from '../paymentInput';

interface PaymentFieldsProps {
    value: PaymentInput;
    defaultDate: CalendarDate;
    amountError?: string;
    onChange: (value: PaymentInput) => void;
}

export function PaymentFields({
    value,
    defaultDate,
    amountError,
    onChange,
}: PaymentFieldsProps): ReactNode {
    const { t } = useTranslation('billing');
    const today = useToday();
    return (
        <>
            <SegmentedControl
                accessibilityLabel={t('payment.status')}
                options={PAYMENT_STATUSES.map((status) => ({
                    value: status,
                    label: t(`statuses.${status}`),
                }))}
                value={value.status}
                onChange={(status) => onChange({ ...value, status })}
            />
            {value.status === 'partlyPaid' && (
                <InputField
                    label={t('payment.amount')}
                    inputMode="decimal"
                    error={amountError}
                    value={value.amountText}
                    onChangeText={(amountText) => onChange({ ...value, amountText })}
                />
            )}
            {value.status !== 'unpaid' && (
                <>
                    <FieldFrame label={t('payment.method')}>
                        <ChipGroup role="radiogroup" accessibilityLabel={t('payment.method')}>
                            {PAYMENT_METHODS.map((method) => (
                                <Chip
                                    key={method}
                                    role="radio"
                                    label={t(`paymentMethods.${method}`)}
                                    isSelected={method === value.method}
                                    onPress={() => onChange({ ...value, method })}
                                />
                            ))}
                        </ChipGroup>
                    </FieldFrame>
                    <DateField
                        label={t('payment.date')}
                        maxDate={today}
                        value={value.date ?? defaultDate}
                        onChange={(date) => onChange({ ...value, date })}
                    />
                </>
            )}
        </>
    );
}
