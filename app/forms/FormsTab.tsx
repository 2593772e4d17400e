import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { IntakeDetailsBanner } from '../../src/features/forms/components/IntakeDetailsBanner';
import { ResponseCard } from '../../src/features/forms/components/ResponseCard';
import { listClientResponses } from '../../src/features/forms/responseListRepository';
import { usePagedDataQuery } from '../../src/hooks/usePagedDataQuery';
import { ClientTabLayout } from '../clients/ClientTabLayout';
import type { ClientProps } from '../navigation/appArea';
import { useStackNavigation } from '../navigation/stack';

export function FormsTab({ client }: ClientProps): ReactNode {
    const { t } = useTranslation('forms');
    const navigation = useStackNavigation();
    const query = usePagedDataQuery(['clientResponses', client.id], (context, page) =>
        listClientResponses(context, client.id, page),
    );
    const latestIntake = query.data?.find(
        ({ kind, signedAt }) => kind === 'intake' && signedAt !== null,
    );

    function openResponse(responseId: string): void {
        navigation.navigate('FormResponse', { responseId });
    }

    return (
        <ClientTabLayout
            query={query}
            keyExtractor={(response) => response.id}
            renderItem={({ item }) => (
                <ResponseCard response={item} onPress={() => openResponse(item.id)} />
            )}
            summary={
                latestIntake && (
                    <IntakeDetailsBanner
                        client={client}
                        responseId={latestIntake.id}
                        onOpen={() => openResponse(latestIntake.id)}
                    />
                )
            }
            emptyState={
                <EmptyState
                    icon="clipboard-outline"
                    title={t('tab.emptyTitle')}
                    message={t('tab.emptyMessage')}
                />
            }
            footer={
                <Button
                    icon="clipboard-outline"
                    label={t('send.title')}
                    onPress={() => navigation.navigate('SendForms', { clientId: client.id })}
                />
            }
        />
    );
}
