import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Column } from '../../src/components/ui/Flex';
import { HelpText } from '../../src/components/ui/HelpText';
import { IconButton } from '../../src/components/ui/IconButton';
import { NoticeCard } from '../../src/components/ui/NoticeCard';
import { OptionCard } from '../../src/components/ui/OptionCard';
import { Screen } from '../../src/components/ui/Screen';
import { SectionLabel } from '../../src/components/ui/SectionLabel';
import { formatClientName } from '../../src/features/clients/client';
import { getClient } from '../../src/features/clients/clientRepository';
import { KIND_ICONS } from '../../src/features/forms/components/kindIcons';
import {
    isSelectedByDefault,
    listSendableTemplates,
    type SendableTemplate,
} from '../../src/features/forms/responseListRepository';
import { useStartKioskSession } from '../../src/features/forms/useKioskSession';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import { toggleItem } from '../../src/utils/arrays';
import type { ClientProps } from '../navigation/appArea';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { useStackNavigation } from '../navigation/stack';
import { StackHeader } from '../navigation/StackHeader';

export function SendFormsButton({ client }: ClientProps): ReactNode {
    const { t } = useTranslation('forms');
    const navigation = useStackNavigation();
    return (
        <IconButton
            icon="clipboard-outline"
            accessibilityLabel={t('send.title')}
            onPress={() => navigation.navigate('SendForms', { clientId: client.id })}
        />
    );
}

function TemplatePicker({
    client,
    templates,
}: ClientProps & { templates: SendableTemplate[] }): ReactNode {
    const { t } = useTranslation('forms', { keyPrefix: 'send' });
    const navigation = useStackNavigation();
    const formatter = useDateFormatter();
    const startSession = useStartKioskSession(client.id);
    const [selectedIds, setSelectedIds] = useState(() =>
        templates.filter(isSelectedByDefault).map(({ id }) => id),
    );
    const orderedIds = templates.map(({ id }) => id).filter((id) => selectedIds.includes(id));
    const header = <StackHeader title={t('title')} subtitle={formatClientName(client)} />;
    const openTemplates = (): void => navigation.navigate('SettingsPage', { pageId: 'templates' });

    function formatStatus({ hasDraft, lastSignedAt }: SendableTemplate): string {
        if (hasDraft) {
            return t('unfinished');
        }
        return lastSignedAt === null
            ? t('unsigned')
            : t('lastSigned', { date: formatter.formatDate(lastSignedAt) });
    }

    if (templates.length === 0) {
        return (
            <Screen width="form" header={header}>
                <EmptyState
                    icon="clipboard-outline"
                    title={t('emptyTitle')}
                    message={t('emptyMessage')}
                >
                    <Button label={t('editTemplates')} onPress={openTemplates} />
                </EmptyState>
            </Screen>
        );
    }
    return (
        <Screen
            width="form"
            header={header}
            footer={
                <Button
                    label={t('handOver', { count: orderedIds.length })}
                    isDisabled={orderedIds.length === 0}
                    isLoading={startSession.isPending}
                    onPress={() => startSession.mutate(orderedIds)}
                />
            }
        >
            <SectionLabel text={t('choose')} />
            <Column role="group" aria-label={t('choose')} gap="sm">
                {templates.map((template) => (
                    <OptionCard
                        key={template.id}
                        role="checkbox"
                        icon={KIND_ICONS[template.kind]}
                        label={template.title}
                        description={formatStatus(template)}
                        isSelected={selectedIds.includes(template.id)}
                        onPress={() => setSelectedIds(toggleItem(selectedIds, template.id))}
                    />
                ))}
            </Column>
            <NoticeCard
                icon="lock-closed-outline"
                title={t('privacyTitle')}
                body={t(Platform.OS === 'android' ? 'privacyAndroid' : 'privacyIos')}
            />
            <HelpText text={t('localRules')} />
            <Button variant="link" label={t('editTemplates')} onPress={openTemplates} />
        </Screen>
    );
}

export function SendFormsScreen({ route }: StackScreenProps<'SendForms'>): ReactNode {
    const { clientId } = route.params;
    const query = useDataQuery(['sendableTemplates', clientId], async (context) => ({
        client: await getClient(context, clientId),
        templates: await listSendableTemplates(context, clientId),
    }));
    return <QueryScreen query={query}>{(data) => <TemplatePicker {...data} />}</QueryScreen>;
}
