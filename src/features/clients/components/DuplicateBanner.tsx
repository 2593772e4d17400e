import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { formatClientName } from '../client';
import { findLikelyDuplicate, type NewClient } from '../clientRepository';

interface DuplicateBannerProps {
    details: NewClient;
    ownClientId?: string;
    onOpen: (clientId: string) => void;
}

export function DuplicateBanner({ details, ownClientId, onOpen }: DuplicateBannerProps): ReactNode {
    const { t } = useTranslation('clients', { keyPrefix: 'duplicate' });
    const { data: duplicate } = useDataQuery(
        ['likelyDuplicate', details, ownClientId],
        (context) => findLikelyDuplicate(context, details, ownClientId),
        { keepsPreviousData: true },
    );
    if (!duplicate) {
        return null;
    }
    const name = formatClientName(duplicate);
    return (
        <Banner
            icon="people-outline"
            message={t(duplicate.isArchived ? 'archived' : 'active', { name })}
            action={{ label: t('open'), onPress: () => onOpen(duplicate.id) }}
        />
    );
}
