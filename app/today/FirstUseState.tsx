import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout } from '../../designs/tokens';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Column } from '../../src/components/ui/Flex';
import { ListRow } from '../../src/components/ui/ListRow';
import { BackupReminder } from '../backup/BackupReminder';
import { useStackNavigation } from '../navigation/stack';
import { TodaySection } from './TodaySection';

export function FirstUseState(): ReactNode {
    const { t } = useTranslation('today', { keyPrefix: 'firstUse' });
    const navigation = useStackNavigation();
    return (
        <Column style={styles.container}>
            <BackupReminder />
            <EmptyState icon="create-outline" title={t('title')} message={t('message')} />
            <TodaySection title={t('section')}>
                <ListRow
                    icon="person-add-outline"
                    title={t('addClient')}
                    subtitle={t('addClientHint')}
                    onPress={() => navigation.navigate('NewClient')}
                />
                <ListRow
                    icon="download-outline"
                    title={t('importClients')}
                    subtitle={t('importClientsHint')}
                    onPress={() => navigation.navigate('SettingsPage', { pageId: 'import' })}
                />
                <ListRow
                    icon="calendar-clear-outline"
                    title={t('book')}
                    subtitle={t('bookHint')}
                    onPress={() => navigation.navigate('NewAppointment', {})}
                />
            </TodaySection>
        </Column>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, width: '100%', maxWidth: layout.formMaxWidth, alignSelf: 'center' },
});
