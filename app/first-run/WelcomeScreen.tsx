import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../designs/tokens';
import { Button } from '../../src/components/ui/Button';
import { Column } from '../../src/components/ui/Flex';
import { Illustration } from '../../src/components/ui/Illustration';
import { ListRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Screen } from '../../src/components/ui/Screen';
import { Typography } from '../../src/components/ui/Typography';
import { Wordmark } from '../startup/Wordmark';

const HIGHLIGHTS = [
    { key: 'speed', icon: 'flash-outline' },
    { key: 'chart', icon: 'body-outline' },
    { key: 'privacy', icon: 'lock-closed-outline' },
] as const;

interface WelcomeScreenProps {
    onStart: () => void;
    onRestore: () => void;
}

export function WelcomeScreen({ onStart, onRestore }: WelcomeScreenProps): ReactNode {
    const { t } = useTranslation('firstRun', { keyPrefix: 'welcome' });
    return (
        <Screen
            gradient="corner"
            width="form"
            footer={
                <>
                    <Button label={t('start')} onPress={onStart} />
                    <Button variant="link" label={t('restore')} onPress={onRestore} />
                </>
            }
        >
            <Column justify="center" gap="xxl" style={styles.content}>
                <Column align="center" gap="lg">
                    <Illustration icon="hand-left-outline" />
                    <Wordmark />
                    <Typography color="textSecondary" align="center">
                        {t('tagline')}
                    </Typography>
                </Column>
                <RowGroup>
                    {HIGHLIGHTS.map(({ key, icon }) => (
                        <ListRow
                            key={key}
                            icon={icon}
                            title={t(`${key}.title`)}
                            subtitle={t(`${key}.description`)}
                        />
                    ))}
                </RowGroup>
            </Column>
        </Screen>
    );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: spacing.xl } });
