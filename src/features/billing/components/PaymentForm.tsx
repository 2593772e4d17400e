import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { useToast } from '../../../components/ui/overlayContexts';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDataMutation } from '../../../hooks/useDataMutation';
import { useUnsavedInput } from '../../../hooks/useUnsavedInput';
import type { Invoice, Payment } from '../invoice';
import { setInvoicePayment } from '../invoiceRepository';
import { parsePaymentInput, toPaymentInput } from '../paymentInput';
import { PaymentFields } from './PaymentFields';

interface PaymentFormProps {
    invoice: Invoice;
    onSaved: () => void;
}

/** Changes the payment of an issued invoice. The content of a Sheet. */
export function PaymentForm({ invoice, onSaved }: PaymentFormProps): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'payment' });
    const showToast = useToast();
    const defaultDate = useToday();
    const initialInput = toPaymentInput(invoice);
    const [input, setInput] = useState(initialInput);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const { payment, error } = parsePaymentInput(input, invoice, defaultDate);
    useUnsavedInput(input.amountText !== initialInput.amountText);

    const saveMutation = useDataMutation(
        (context, newPayment: Payment | null) => setInvoicePayment(context, invoice.id, newPayment),
        {
            errorMessage: t('saveFailed'),
            onSuccess() {
                onSaved();
                showToast({ message: t('saved') });
            },
        },
    );

    return (
        <>
            <PaymentFields
                value={input}
                defaultDate={defaultDate}
                amountError={isSubmitted ? error : undefined}
                onChange={setInput}
            />
            <Button
                label={t('save')}
                isLoading={saveMutation.isPending}
                onPress={() => {
                    setIsSubmitted(true);
                    if (error === undefined) {
                        saveMutation.mutate(payment);
                    }
                }}
            />
        </>
    );
}
