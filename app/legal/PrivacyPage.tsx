import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../src/components/ui/NoticeCard';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Screen } from '../../src/components/ui/Screen';
import { SectionLabel } from '../../src/components/ui/SectionLabel';
import { SwitchRow } from '../../src/components/ui/SwitchRow';
import { usePreference, useUpdatePreferences } from '../../src/features/preferences/usePreferences';
import { StackHeader } from '../navigation/StackHeader';

const STATEMENT_TOPICS = [
    { key: 'storage', icon: 'phone-portrait-outline' },
    { key: 'sharing', icon: 'share-outline' },
    { key: 'tracking', icon: 'eye-off-outline' },
] as const;

export function PrivacyPage(): ReactNode {
    const { t } = useTranslation('legal', { keyPrefix: 'privacy' });
    const sendsCrashReports = usePreference('sendsCrashReports');
    const updatePreferences = useUpdatePreferences();
    return (
        <Screen width="form" header={<StackHeader title={t('title')} />}>
            <RowGroup>
                <SwitchRow
                    title={t('sendCrashReports')}
                    subtitle={t('sendCrashReportsDescription')}
                    isOn={sendsCrashReports}
                    onChange={(isOn) => updatePreferences({ sendsCrashReports: isOn })}
                />
            </RowGroup>
            <SectionLabel text={t('statement')} />
            {STATEMENT_TOPICS.map(({ key, icon }) => (
                <NoticeCard
                    key={key}
                    icon={icon}
                    title={t(`${key}.title`)}
                    body={t(`${key}.body`)}
                />
            ))}
        </Screen>
    );
}
