import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { DetailRow } from '../../src/components/ui/DetailRow';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import type { ClientProps } from '../navigation/appArea';
import { useStackNavigation } from '../navigation/stack';
import { ClientTabLayout } from './ClientTabLayout';

const FIELD_NAMES = [
    'dob',
    'phone',
    'email',
    'address',
    'emergencyContact',
    'insuranceMemberId',
] as const;

export function DetailsTab({ client }: ClientProps): ReactNode {
    const { t } = useTranslation('clients');
    const navigation = useStackNavigation();
    const formatter = useDateFormatter();
    const values = { ...client, dob: client.dob && formatter.formatDate(client.dob) };

    return (
        <ClientTabLayout
            summary={
                <RowGroup>
                    {FIELD_NAMES.map(
                        (name) =>
                            values[name] !== null && (
                                <DetailRow
                                    key={name}
                                    label={t(`fields.${name}`)}
                                    value={values[name]}
                                />
                            ),
                    )}
                    <DetailRow
                        label={t('file.clientSince')}
                        value={formatter.formatDate(client.createdAt)}
                    />
                </RowGroup>
            }
            footer={
                <Button
                    icon="create-outline"
                    label={t('file.edit')}
                    onPress={() => navigation.navigate('EditClient', { clientId: client.id })}
                />
            }
        />
    );
}
