import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../src/components/ui/IconButton';
import type { ClientProps } from '../navigation/appArea';
import { useStackNavigation } from '../navigation/stack';

export function PrintRecordButton({ client }: ClientProps): ReactNode {
    const { t } = useTranslation('print');
    const navigation = useStackNavigation();
    return (
        <IconButton
            icon="print-outline"
            accessibilityLabel={t('action')}
            onPress={() => navigation.navigate('Print', { clientId: client.id })}
        />
    );
}
