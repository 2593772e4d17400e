import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../src/components/ui/Banner';
import { useArchiveToggle } from '../../src/features/clients/useArchiveToggle';
import type { ClientProps } from '../navigation/appArea';
import { ClientAlerts } from './ClientAlerts';

export function ClientBanners({ client }: ClientProps): ReactNode {
    const { t } = useTranslation('clients');
    const toggleArchived = useArchiveToggle(client);
    return (
        <>
            {client.isArchived && (
                <Banner
                    tone="neutral"
                    icon="archive-outline"
                    message={t('file.archivedBanner')}
                    action={{ label: t('archive.unarchive'), onPress: toggleArchived }}
                />
            )}
            <ClientAlerts clientId={client.id} alert={client.alert} />
        </>
    );
}
