import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { DateField } from '../../../components/ui/DateField';
import { InputField } from '../../../components/ui/InputField';
import { useToast } from '../../../components/ui/overlayContexts';
import { Sheet } from '../../../components/ui/Sheet';
import { Typography } from '../../../components/ui/Typography';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDataMutation } from '../../../hooks/useDataMutation';
import { useUnsavedInput } from '../../../hooks/useUnsavedInput';
import { toCalendarDate } from '../../../utils/dates';
import type { SignedFormResponse } from '../formResponse';
import { withdrawConsent } from '../reviewRepository';

interface WithdrawalProps {
    response: SignedFormResponse;
}

function WithdrawalForm({
    response,
    onSaved,
}: WithdrawalProps & { onSaved: () => void }): ReactNode {
    const { t } = useTranslation('forms', { keyPrefix: 'withdrawal' });
    const today = useToday();
    const showToast = useToast();
    const [withdrawalDate, setWithdrawalDate] = useState(today);
    const [comment, setComment] = useState('');
    useUnsavedInput(comment.trim() !== '');

    const saveMutation = useDataMutation(
        (context) => withdrawConsent(context, response.id, { withdrawalDate, comment }),
        {
            errorMessage: t('failed'),
            onSuccess() {
                showToast({ message: t('saved') });
                onSaved();
            },
        },
    );

    return (
        <>
            <Typography color="textSecondary">{t('message')}</Typography>
            <DateField
                label={t('date')}
                value={withdrawalDate}
                minDate={toCalendarDate(response.signature.signedAt)}
                maxDate={today}
                onChange={setWithdrawalDate}
            />
            <InputField multiline label={t('comment')} value={comment} onChangeText={setComment} />
            <Button
                variant="danger"
                label={t('confirm')}
                isLoading={saveMutation.isPending}
                onPress={saveMutation.mutate}
            />
        </>
    );
}

export function WithdrawalButton({ response }: WithdrawalProps): ReactNode {
    const { t } = useTranslation('forms', { keyPrefix: 'withdrawal' });
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = (): void => setIsOpen(false);
    return (
        <>
            <Button variant="dangerLink" label={t('title')} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet title={t('title')} onClose={closeSheet}>
                    <WithdrawalForm response={response} onSaved={closeSheet} />
                </Sheet>
            )}
        </>
    );
}
