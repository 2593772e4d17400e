import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import type { InvoiceKind } from '../../src/database/tables/billing';
import { usePractice } from '../../src/features/practice/usePractice';
import type { ClientProps } from '../navigation/appArea';
import { useStackNavigation } from '../navigation/stack';

/** Names the details that the invoice would lack, before its snapshot is taken. */
export function MissingDetailBanners({
    client,
    kind,
}: ClientProps & { kind: InvoiceKind }): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'missing' });
    const navigation = useStackNavigation();
    const { letterheadText, npi, taxId } = usePractice();
    const isSuperbill = kind === 'superbill';
    return (
        <>
            {letterheadText === '' && (
                <Banner
                    message={t('address')}
                    action={{
                        label: t('addAddress'),
                        onPress: () => navigation.push('SettingsPage', { pageId: 'letterhead' }),
                    }}
                />
            )}
            {isSuperbill && (npi === null || taxId === null) && (
                <Banner
                    message={t('provider')}
                    action={{
                        label: t('addProvider'),
                        onPress: () => navigation.push('SettingsPage', { pageId: 'billing' }),
                    }}
                />
            )}
            {isSuperbill && client.dob === null && (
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
