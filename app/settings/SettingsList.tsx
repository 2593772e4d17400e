import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { ListRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Screen } from '../../src/components/ui/Screen';
import { SectionLabel } from '../../src/components/ui/SectionLabel';
import { Typography } from '../../src/components/ui/Typography';
import { useServices } from '../../src/services/ServicesContext';
import { SETTINGS_GROUPS, type SettingsPageId } from './routes';
import { useSettingsPages } from './useSettingsPages';

interface SettingsListProps {
    selectedId: SettingsPageId | null;
    onSelect: (pageId: SettingsPageId) => void;
}

export function SettingsList({ selectedId, onSelect }: SettingsListProps): ReactNode {
    const { t } = useTranslation('settings');
    const { version, buildNumber } = useServices().appInfo;
    const pages = useSettingsPages();

    return (
        <Screen header={<LargeHeader title={t('title')} emphasis={t('emphasis')} />}>
            {SETTINGS_GROUPS.map((group) => (
                <Fragment key={group.id}>
                    <SectionLabel text={t(`groups.${group.id}`)} />
                    <RowGroup>
                        {group.pageIds
                            .flatMap((pageId) => pages.filter((page) => page.id === pageId))
                            .map((page) => (
                                <ListRow
                                    key={page.id}
                                    icon={page.icon}
                                    title={page.title}
                                    isSelected={page.id === selectedId}
                                    onPress={() => onSelect(page.id)}
                                />
                            ))}
                    </RowGroup>
                </Fragment>
            ))}
            <Typography variant="caption" color="textSecondary" align="center">
                {t('version', { version, buildNumber })}
            </Typography>
        </Screen>
    );
}
