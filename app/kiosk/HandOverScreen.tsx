import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../src/components/ui/Button';
import { Column } from '../../src/components/ui/Flex';
import { ListRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { formatClientName, type Client } from '../../src/features/clients/client';
import { KIND_ICONS } from '../../src/features/forms/components/kindIcons';
import type { FormResponse } from '../../src/features/forms/formResponse';
import { ExitButton } from './ExitButton';
import { KioskMessage } from './KioskMessage';

interface HandOverScreenProps {
    client: Client;
    drafts: FormResponse[];
    onStart: () => void;
    onExitRequest: () => void;
}

export function HandOverScreen({
    client,
    drafts,
    onStart,
    onExitRequest,
}: HandOverScreenProps): ReactNode {
    const { t } = useTranslation('kiosk', { keyPrefix: 'handOver' });
    return (
        <Screen
            gradient="corner"
            width="form"
            header={<ScreenHeader actions={<ExitButton onPress={onExitRequest} />} />}
            footer={<Button label={t('start')} onPress={onStart} />}
        >
            <Column justify="center" gap="xl" style={styles.content}>
                <KioskMessage
                    icon="clipboard-outline"
                    title={t('title')}
                    emphasis={formatClientName(client)}
                    message={t('message', { name: client.firstName || client.lastName })}
                />
                <RowGroup>
                    {drafts.map(({ id, kind, title, questions }) => (
                        <ListRow
                            key={id}
                            icon={KIND_ICONS[kind]}
                            title={title}
                            subtitle={t('questionCount', { count: questions.length })}
                        />
                    ))}
                </RowGroup>
            </Column>
        </Screen>
    );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
