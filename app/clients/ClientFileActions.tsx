import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../src/components/ui/ActionSheet';
import { OverflowMenu } from '../../src/components/ui/OverflowMenu';
import { formatClientName } from '../../src/features/clients/client';
import { useArchiveToggle } from '../../src/features/clients/useArchiveToggle';
import type { ClientProps } from '../navigation/appArea';
import { useAppAreas } from '../navigation/AppAreasContext';
import { useStackNavigation } from '../navigation/stack';

export function ClientFileActions({ client }: ClientProps): ReactNode {
    const { t } = useTranslation('clients');
    const navigation = useStackNavigation();
    const toggleArchived = useArchiveToggle(client);
    const areaActions = useAppAreas().flatMap((area) => area.clientActions ?? []);

    const menuActions: SheetAction[] = [
        {
            icon: 'create-outline',
            label: t('file.edit'),
            onPress: () => navigation.navigate('EditClient', { clientId: client.id }),
        },
        {
            icon: 'archive-outline',
            label: t(client.isArchived ? 'archive.unarchive' : 'archive.archive'),
            onPress: toggleArchived,
        },
        {
            icon: 'trash-outline',
            label: t('deletion.title'),
            isDestructive: true,
            onPress: () => navigation.navigate('DeleteClient', { clientId: client.id }),
        },
    ];

    return (
        <>
            {areaActions.map((AreaAction, index) => (
                <AreaAction key={index} client={client} />
            ))}
            <OverflowMenu title={formatClientName(client)} actions={menuActions} />
        </>
    );
}
