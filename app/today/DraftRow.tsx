import type { ReactNode } from 'react';

import { InitialsAvatar } from '../../src/components/ui/InitialsAvatar';
import { ListRow } from '../../src/components/ui/ListRow';
import { formatClientName } from '../../src/features/clients/client';
import { useVisitFormatter } from '../../src/features/schedule/useVisitFormatter';
import type { DraftListItem } from '../../src/features/today/todayRepository';
import { useStackNavigation } from '../navigation/stack';

export function DraftRow({ item: draft }: { item: DraftListItem }): ReactNode {
    const navigation = useStackNavigation();
    const { formatDraftTime } = useVisitFormatter();
    const name = formatClientName(draft);
    return (
        <ListRow
            leading={<InitialsAvatar name={name} />}
            title={name}
            subtitle={formatDraftTime(draft.updatedAt)}
            onPress={() => navigation.navigate('Note', { noteId: draft.id })}
        />
    );
}
