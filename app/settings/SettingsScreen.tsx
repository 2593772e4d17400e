import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../src/components/ui/EmptyState';
import { useIsTablet } from '../../src/hooks/useIsTablet';
import type { StackScreenProps } from '../navigation/routes';
import { useStackNavigation } from '../navigation/stack';
import { TwoPaneLayout } from '../navigation/TwoPaneLayout';
import type { SettingsPageId } from './routes';
import { SettingsList } from './SettingsList';
import { useSettingsPages } from './useSettingsPages';

function SelectedPage({ pageId }: { pageId: SettingsPageId }): ReactNode {
    const page = useSettingsPages().find(({ id }) => id === pageId);
    return page && <page.Component />;
}

export function SettingsPageScreen({ route }: StackScreenProps<'SettingsPage'>): ReactNode {
    return <SelectedPage pageId={route.params.pageId} />;
}

export function SettingsScreen(): ReactNode {
    const { t } = useTranslation('settings');
    const navigation = useStackNavigation();
    const isTablet = useIsTablet();
    const [selectedId, setSelectedId] = useState<SettingsPageId | null>(
        isTablet ? 'profile' : null,
    );
    return (
        <TwoPaneLayout
            selectedId={selectedId}
            onSelectionChange={setSelectedId}
            onOpenScreen={(pageId) => navigation.navigate('SettingsPage', { pageId })}
            renderList={(selectPage) => (
                <SettingsList selectedId={selectedId} onSelect={selectPage} />
            )}
            renderDetail={(pageId) => <SelectedPage pageId={pageId} />}
            emptyDetail={<EmptyState icon="settings-outline" title={t('noSelection')} />}
        />
    );
}
