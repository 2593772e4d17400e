import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../src/components/ui/NoticeCard';

const TOPICS = [
    { key: 'scope', icon: 'document-text-outline' },
    { key: 'compliance', icon: 'scale-outline' },
    { key: 'custody', icon: 'shield-checkmark-outline' },
] as const;

export function DisclaimerCards(): ReactNode {
    const { t } = useTranslation('settings', { keyPrefix: 'disclaimer' });
    return TOPICS.map(({ key, icon }) => (
        <NoticeCard key={key} icon={icon} title={t(`${key}.title`)} body={t(`${key}.body`)} />
    ));
}
