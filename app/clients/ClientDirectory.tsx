import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { IconButton } from '../../src/components/ui/IconButton';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { Screen } from '../../src/components/ui/Screen';
import { SearchField } from '../../src/components/ui/SearchField';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';
import { countArchivedClients } from '../../src/features/clients/clientListRepository';
import { ClientList } from '../../src/features/clients/components/ClientList';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useStackNavigation } from '../navigation/stack';

function NoClientsState({ isSearching }: { isSearching: boolean }): ReactNode {
    const { t } = useTranslation('clients', { keyPrefix: 'list' });
    const navigation = useStackNavigation();
    if (isSearching) {
        return (
            <EmptyState
                icon="search-outline"
                title={t('noResults')}
                message={t('noResultsMessage')}
            />
        );
    }
    return (
        <EmptyState icon="people-outline" title={t('empty')}>
            <Button
                variant="raised"
                icon="add"
                label={t('addFirst')}
                onPress={() => navigation.navigate('NewClient')}
            />
            <Button
                variant="link"
                label={t('import')}
                onPress={() => navigation.navigate('SettingsPage', { pageId: 'import' })}
            />
        </EmptyState>
    );
}

interface ClientDirectoryProps {
    selectedId: string | null;
    onSelect: (clientId: string) => void;
}

export function ClientDirectory({ selectedId, onSelect }: ClientDirectoryProps): ReactNode {
    const { t } = useTranslation('clients', { keyPrefix: 'list' });
    const navigation = useStackNavigation();
    const [searchText, setSearchText] = useState('');
    const [isArchiveSelected, setIsArchiveSelected] = useState(false);
    const { data: archivedCount = 0 } = useDataQuery(['archivedClientCount'], countArchivedClients);
    const isArchived = isArchiveSelected && archivedCount > 0;

    const header = (
        <>
            <LargeHeader
                title={t('title')}
                emphasis={t('emphasis')}
                actions={
                    <IconButton
                        variant="primary"
                        icon="add"
                        accessibilityLabel={t('add')}
                        onPress={() => navigation.navigate('NewClient')}
                    />
                }
            />
            <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
            {archivedCount > 0 && (
                <SegmentedControl
                    accessibilityLabel={t('filter')}
                    options={[
                        { value: false, label: t('active') },
                        { value: true, label: t('archived', { count: archivedCount }) },
                    ]}
                    value={isArchived}
                    onChange={setIsArchiveSelected}
                />
            )}
        </>
    );

    return (
        <Screen isScrollable={false} header={header}>
            <ClientList
                filter={{ searchText, isArchived }}
                selectedId={selectedId}
                onSelect={onSelect}
                emptyState={<NoClientsState isSearching={searchText.trim() !== ''} />}
            />
        </Screen>
    );
}
