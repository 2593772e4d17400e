import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Sheet } from '../../../components/ui/Sheet';
import { SheetSearchField } from '../../../components/ui/SheetSearchField';
import { useDataMutation } from '../../../hooks/useDataMutation';
import { parsePhoneQuery } from '../../../utils/searchText';
import { formatClientName, parseFullName } from '../client';
import { createClient } from '../clientRepository';
import { ClientList } from './ClientList';
import { DuplicateBanner } from './DuplicateBanner';

interface ClientPickerProps {
    onSelect: (clientId: string) => void;
}

function ClientPicker({ onSelect }: ClientPickerProps): ReactNode {
    const { t } = useTranslation('clients');
    const [searchText, setSearchText] = useState('');
    const newClientName = parseFullName(searchText);
    const name = formatClientName(newClientName);
    const createMutation = useDataMutation(createClient, {
        errorMessage: t('form.saveFailed'),
        onSuccess: (client) => onSelect(client.id),
    });

    return (
        <>
            <SheetSearchField
                label={t('picker.search')}
                autoCapitalize="words"
                value={searchText}
                onChangeText={setSearchText}
            >
                {name !== '' && parsePhoneQuery(searchText) === null && (
                    <>
                        <Button
                            variant="accent"
                            isCompact
                            icon="person-add-outline"
                            label={t('picker.create', { name })}
                            onPress={() => createMutation.mutate(newClientName)}
                        />
                        <DuplicateBanner details={newClientName} onOpen={onSelect} />
                    </>
                )}
            </SheetSearchField>
            <ClientList
                filter={{ searchText, isArchived: false }}
                onSelect={onSelect}
                emptyState={
                    <EmptyState
                        icon="person-add-outline"
                        title={t('picker.emptyTitle')}
                        message={t('picker.emptyMessage')}
                    />
                }
            />
        </>
    );
}

interface ClientPickerSheetProps extends ClientPickerProps {
    title: string;
    /** Also called before `onSelect`. */
    onClose: () => void;
}

/** Selects an existing client, or creates one from the typed name. */
export function ClientPickerSheet({ title, onSelect, onClose }: ClientPickerSheetProps): ReactNode {
    return (
        <Sheet title={title} onClose={onClose} isFullHeight>
            <ClientPicker
                onSelect={(clientId) => {
                    onClose();
                    onSelect(clientId);
                }}
            />
        </Sheet>
    );
}
