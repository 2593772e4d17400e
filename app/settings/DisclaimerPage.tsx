import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../src/components/ui/Screen';
import { StackHeader } from '../navigation/StackHeader';
import { DisclaimerCards } from './DisclaimerCards';

export function DisclaimerPage(): ReactNode {
    const { t } = useTranslation('settings');
    return (
        <Screen width="form" header={<StackHeader title={t('disclaimer.title')} />}>
            <DisclaimerCards />
        </Screen>
    );
}
