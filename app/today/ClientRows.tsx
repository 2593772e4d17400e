import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../designs/tokens';
import { Row } from '../../src/components/ui/Flex';
import { IconButton } from '../../src/components/ui/IconButton';
import { InitialsAvatar } from '../../src/components/ui/InitialsAvatar';
import { ListRow } from '../../src/components/ui/ListRow';
import { formatClientName } from '../../src/features/clients/client';
import { useLastVisitFormatter } from '../../src/features/clients/useLastVisitFormatter';
import type { DueClient } from '../../src/features/schedule/dueClientRepository';
import { useRebookingMessage } from '../../src/features/schedule/useRebookingMessage';
import type { RecentClient } from '../../src/features/today/todayRepository';
import { useStackNavigation } from '../navigation/stack';

interface ClientRowProps extends PropsWithChildren {
    clientId: string;
    name: string;
    subtitle: string;
}

/** Opens the client file. `children` are icon buttons. */
function ClientRow({ clientId, name, subtitle, children }: ClientRowProps): ReactNode {
    const navigation = useStackNavigation();
    return (
        <ListRow
            leading={<InitialsAvatar name={name} />}
            title={name}
            subtitle={subtitle}
            onPress={() => navigation.navigate('ClientFile', { clientId })}
            trailing={<Row style={styles.actions}>{children}</Row>}
        />
    );
}

export function DueClientRow({ item: client }: { item: DueClient }): ReactNode {
    const { t } = useTranslation('today', { keyPrefix: 'due' });
    const navigation = useStackNavigation();
    const composeMessage = useRebookingMessage();
    const clientId = client.id;
    const name = formatClientName(client);
    return (
        <ClientRow
            clientId={clientId}
            name={name}
            subtitle={t('overdue', { count: client.overdueDays })}
        >
            <IconButton
                variant="plain"
                icon="chatbubble-outline"
                accessibilityLabel={t('text', { name })}
                onPress={() => composeMessage(client)}
            />
            <IconButton
                variant="plain"
                icon="calendar-clear-outline"
                accessibilityLabel={t('book', { name })}
                onPress={() => navigation.navigate('NewAppointment', { clientId })}
            />
        </ClientRow>
    );
}

export function RecentClientRow({ item: client }: { item: RecentClient }): ReactNode {
    const { t } = useTranslation('today');
    const navigation = useStackNavigation();
    const formatLastVisit = useLastVisitFormatter();
    const clientId = client.id;
    const name = formatClientName(client);
    const subtitle = formatLastVisit(client.lastNoteDate ?? client.importedLastVisitDate);
    return (
        <ClientRow clientId={clientId} name={name} subtitle={subtitle}>
            {client.lastNoteDate !== null && (
                <IconButton
                    variant="plain"
                    icon="copy-outline"
                    accessibilityLabel={t('recent.copyLastNote', { name })}
                    onPress={() =>
                        navigation.navigate('NewNote', { clientId, copiesLastNote: true })
                    }
                />
            )}
            <IconButton
                variant="plain"
                icon="create-outline"
                accessibilityLabel={t('recent.newNote', { name })}
                onPress={() => navigation.navigate('NewNote', { clientId })}
            />
        </ClientRow>
    );
}

// Aligns the last icon, not its touch target, with the card's padding.
const styles = StyleSheet.create({ actions: { marginRight: -spacing.md } });
