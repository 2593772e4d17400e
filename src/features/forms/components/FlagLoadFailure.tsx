import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RetryBanner } from '../../../components/ui/RetryBanner';

/** Without it, a failed query would look the same as a result with no flags. */
export function FlagLoadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
    const { t } = useTranslation('forms');
    return <RetryBanner message={t('flags.loadFailed')} onRetry={onRetry} />;
}
