import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { NoteSummaryCard } from '../../src/features/notes/components/NoteSummaryCard';
import { PainTrendCard } from '../../src/features/notes/components/PainTrendCard';
import { listNoteSummaries } from '../../src/features/notes/noteHistoryRepository';
import { usePagedDataQuery } from '../../src/hooks/usePagedDataQuery';
import { ClientTabLayout } from '../clients/ClientTabLayout';
import type { ClientProps } from '../navigation/appArea';
import { useStackNavigation } from '../navigation/stack';

export function NotesTab({ client }: ClientProps): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'history' });
    const navigation = useStackNavigation();
    const query = usePagedDataQuery(['noteSummaries', client.id], (context, page) =>
        listNoteSummaries(context, client.id, page),
    );
    return (
        <ClientTabLayout
            query={query}
            keyExtractor={(note) => note.id}
            renderItem={({ item }) => (
                <NoteSummaryCard
                    note={item}
                    onPress={() => navigation.navigate('Note', { noteId: item.id })}
                />
            )}
            summary={<PainTrendCard clientId={client.id} />}
            emptyState={
                <EmptyState
                    icon="document-text-outline"
                    title={t('emptyTitle')}
                    message={t('emptyMessage')}
                />
            }
            footer={
                <Button
                    icon="add"
                    label={t('newNote')}
                    onPress={() => navigation.navigate('NewNote', { clientId: client.id })}
                />
            }
        />
    );
}
