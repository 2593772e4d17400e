import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../src/components/ui/Flex';
import { Headline } from '../../src/components/ui/Headline';
import { Screen } from '../../src/components/ui/Screen';

export function Wordmark(): ReactNode {
    const { t } = useTranslation();
    return <Headline text={t('appName')} emphasis={t('appNameEmphasis')} align="center" />;
}

export function WordmarkScreen(): ReactNode {
    return (
        <Screen gradient="corner" isScrollable={false}>
            <Column flex={1} justify="center">
                <Wordmark />
            </Column>
        </Screen>
    );
}
