import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';

/** Without it, a failed query would look the same as a result with no flags. */
export function FlagLoadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
    const { t } = useTranslation(['forms', 'common']);
    return (
        <Banner
            tone="danger"
            message={t('flags.loadFailed')}
            action={{ label: t('common:retry'), onPress: onRetry }}
        />
    );
}
