import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { Dialog } from '../../src/components/ui/Dialog';
import { Column } from '../../src/components/ui/Flex';
import { InputField } from '../../src/components/ui/InputField';
import {
    completeRestoreReview,
    findRestoreReview,
    type RestoreReview,
} from '../../src/features/backup/restoreReview';
import { findNextNumberError } from '../../src/features/billing/invoiceSequenceRepository';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDataQuery } from '../../src/hooks/useDataQuery';

function RestoreReviewForm({ missingFileCount, invoiceSequence }: RestoreReview): ReactNode {
    const { t } = useTranslation(['backup', 'common']);
    const [numberText, setNumberText] = useState(String(invoiceSequence.nextNumber));
    const [error, setError] = useState<string | null>(null);
    const mutation = useDataMutation(completeRestoreReview, {
        errorMessage: t('common:saveFailed'),
    });

    function submitNumber(): void {
        const nextNumber = Number(numberText);
        const numberError = findNextNumberError({ ...invoiceSequence, nextNumber });
        setError(numberError);
        if (numberError === null) {
            mutation.mutate(nextNumber);
        }
    }

    return (
        <Column gap="lg">
            {missingFileCount > 0 && (
                <Banner message={t('review.missingFiles', { count: missingFileCount })} />
            )}
            <InputField
                label={t('review.invoiceNumber')}
                inputMode="numeric"
                value={numberText}
                error={error ?? undefined}
                onChangeText={setNumberText}
                onSubmitEditing={submitNumber}
            />
            <Button
                label={t('review.confirm')}
                isLoading={mutation.isPending}
                onPress={submitNumber}
            />
        </Column>
    );
}

/** Opens after a restore. If dismissed without confirmation, it returns at the next launch. */
export function RestoreReviewDialog(): ReactNode {
    const { t } = useTranslation('backup', { keyPrefix: 'review' });
    const { data: review } = useDataQuery(['restoreReview'], findRestoreReview);
    const [isDismissed, setIsDismissed] = useState(false);
    if (!review || isDismissed) {
        return null;
    }
    return (
        <Dialog title={t('title')} message={t('message')} onClose={() => setIsDismissed(true)}>
            <RestoreReviewForm {...review} />
        </Dialog>
    );
}
