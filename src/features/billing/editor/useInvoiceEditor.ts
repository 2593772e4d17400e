import { useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/ui/overlayContexts';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDataMutation } from '../../../hooks/useDataMutation';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useServices } from '../../../services/ServicesContext';
import type { CalendarDate } from '../../../utils/dates';
import { formatInvoiceTitle } from '../invoice';
import { calculateTotals } from '../invoiceTotals';
import { findDraftError } from '../invoiceValidation';
import { issueInvoice } from '../issueInvoice';
import { parsePaymentInput } from '../paymentInput';
import { toInvoiceContent, type InvoiceForm } from './invoiceForm';
import type { InvoiceEditorData } from './loadInvoiceEditor';

interface InvoiceEditorState {
    form: InvoiceForm;
    setForm: Dispatch<SetStateAction<InvoiceForm>>;
    totalCents: number;
    defaultPaymentDate: CalendarDate;
    /** Both errors are undefined until the first call of `submitForm`. */
    formError?: string;
    paymentError?: string;
    isIssuing: boolean;
    submitForm: () => void;
}

export function useInvoiceEditor(
    data: InvoiceEditorData,
    onIssued: (invoiceId: string) => void,
): InvoiceEditorState {
    const { t } = useTranslation('billing');
    const { haptics } = useServices();
    const showToast = useToast();
    const today = useToday();
    // A refetch replaces `data.initialForm`, so the first one is retained for comparison.
    const [initialForm] = useState(data.initialForm);
    const [form, setForm] = useState(initialForm);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const { disableGuard } = useDiscardGuard(form !== initialForm);

    const issueMutation = useDataMutation(issueInvoice, {
        errorMessage: t('editor.issueFailed'),
        onSuccess(invoice) {
            disableGuard();
            haptics.playSuccess();
            showToast({ message: t('editor.issued', { title: formatInvoiceTitle(invoice) }) });
            onIssued(invoice.id);
        },
    });

    const content = toInvoiceContent(form);
    const { totalCents } = calculateTotals(content.lines, data.settings.tax);
    const latestVisitDate = form.visits.at(-1)?.date ?? today;
    const defaultPaymentDate = latestVisitDate < today ? latestVisitDate : today;
    const { payment, error: paymentError } = parsePaymentInput(
        form.payment,
        { totalCents, currencyCode: data.settings.currencyCode },
        defaultPaymentDate,
    );
    const hasEmptyVisit = form.visits.some(({ lines }) => lines.length === 0);
    const formError =
        findDraftError(content) ?? (hasEmptyVisit ? t('errors.emptyVisit') : paymentError);

    return {
        form,
        setForm,
        totalCents,
        defaultPaymentDate,
        ...(isSubmitted && { formError, paymentError }),
        isIssuing: issueMutation.isPending,
        submitForm() {
            setIsSubmitted(true);
            if (formError === undefined) {
                issueMutation.mutate({ ...content, clientId: data.client.id, payment });
            }
        },
    };
}
