import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { usePractice } from '../../src/features/practice/usePractice';
import type { ClientProps } from '../navigation/appArea';
import { useStackNavigation } from '../navigation/stack';

/** Names the details that insurers expect on a superbill, before its snapshot is taken. */
export function MissingDetailBanners({ client }: ClientProps): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'missing' });
    const navigation = useStackNavigation();
    const { npi, taxId } = usePractice();
    return (
        <>
            {(npi === null || taxId === null) && (
                <Banner
                    message={t('provider')}
                    action={{
                        label: t('addProvider'),
                        onPress: () => navigation.push('SettingsPage', { pageId: 'billing' }),
                    }}
                />
            )}
            {client.dob === null && (
                <Banner
                    message={t('dob')}
                    action={{
                        label: t('addDob'),
                        onPress: () => navigation.push('EditClient', { clientId: client.id }),
                    }}
                />
            )}
        </>
    );
}
