import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

interface RetryBannerProps {
    message: string;
    onRetry: () => void;
}

export function RetryBanner({ message, onRetry }: RetryBannerProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Banner tone="danger" message={message} action={{ label: t('retry'), onPress: onRetry }} />
    );
}
