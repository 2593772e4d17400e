import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { InputField } from '../../src/components/ui/InputField';
import { ListRow } from '../../src/components/ui/ListRow';
import { NoticeCard } from '../../src/components/ui/NoticeCard';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Screen } from '../../src/components/ui/Screen';
import { countSignedNotes, deleteClient } from '../../src/features/client-deletion/deleteClient';
import { formatClientName } from '../../src/features/clients/client';
import { findClient } from '../../src/features/clients/clientRepository';
import { useArchiveToggle } from '../../src/features/clients/useArchiveToggle';
import { useChangeToast } from '../../src/features/schedule/useChangeToast';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { normalizeSearchText } from '../../src/utils/searchText';
import { TEXT_LIMITS } from '../../src/utils/textLimits';
import type { ClientProps } from '../navigation/appArea';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackRoutes, StackScreenProps } from '../navigation/routes';
import { useStackNavigation } from '../navigation/stack';
import { StackHeader } from '../navigation/StackHeader';

interface DeletionFormProps extends ClientProps {
    signedNoteCount: number;
}

function DeletionForm({ client, signedNoteCount }: DeletionFormProps): ReactNode {
    const { t } = useTranslation('clients');
    const navigation = useStackNavigation();
    const showChangeToast = useChangeToast();
    const [typedName, setTypedName] = useState('');
    const name = formatClientName(client);
    const isConfirmed =
        typedName !== '' && normalizeSearchText(typedName) === normalizeSearchText(name);

    /** A client form that opened this client as a likely duplicate stays open, with its input. */
    function closeClientScreens(): void {
        const { index, routes } = navigation.getState();
        const formRoute = routes.find((route) => ['NewClient', 'EditClient'].includes(route.name));
        const formParams = formRoute?.params as StackRoutes['NewClient' | 'EditClient'];
        if (formRoute === undefined || formParams?.clientId === client.id) {
            navigation.popToTop();
        } else {
            navigation.pop(index - routes.indexOf(formRoute));
        }
    }

    const archiveClient = useArchiveToggle(client, () => navigation.goBack());
    const deleteMutation = useDataMutation(deleteClient, {
        errorMessage: t('deletion.failed'),
        onSuccess(result) {
            closeClientScreens();
            showChangeToast(t('deletion.deleted'), result);
        },
    });

    return (
        <Screen
            width="form"
            header={<StackHeader title={t('deletion.title')} subtitle={name} />}
            footer={
                <Button
                    variant="danger"
                    label={t('deletion.confirm')}
                    isDisabled={!isConfirmed}
                    isLoading={deleteMutation.isPending}
                    onPress={() => deleteMutation.mutate(client.id)}
                />
            }
        >
            {signedNoteCount > 0 && (
                <Banner message={t('deletion.retention', { count: signedNoteCount })} />
            )}
            {!client.isArchived && (
                <RowGroup>
                    <ListRow
                        icon="archive-outline"
                        title={t('deletion.archiveInstead')}
                        subtitle={t('archive.description')}
                        onPress={archiveClient}
                    />
                </RowGroup>
            )}
            <NoticeCard
                icon="trash-outline"
                title={t('deletion.consequenceTitle')}
                body={t('deletion.consequence', { name })}
            />
            <Card>
                <InputField
                    label={t('deletion.confirmLabel', { name })}
                    autoCapitalize="words"
                    autoCorrect={false}
                    enterKeyHint="done"
                    characterLimit={TEXT_LIMITS.paragraph}
                    value={typedName}
                    onChangeText={setTypedName}
                />
            </Card>
        </Screen>
    );
}

export function DeleteClientScreen({ route }: StackScreenProps<'DeleteClient'>): ReactNode {
    const { clientId } = route.params;
    const query = useDataQuery(['clientDeletion', clientId], async (context) => ({
        // The deletion refetches this query before the screen unmounts.
        client: await findClient(context, clientId),
        signedNoteCount: await countSignedNotes(context, clientId),
    }));
    return (
        <QueryScreen query={query}>
            {({ client, signedNoteCount }) =>
                client && <DeletionForm client={client} signedNoteCount={signedNoteCount} />
            }
        </QueryScreen>
    );
}
