import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../src/components/ui/Button';
import { Column } from '../../src/components/ui/Flex';
import { Screen } from '../../src/components/ui/Screen';
import { usePractice } from '../../src/features/practice/usePractice';
import { KioskMessage } from './KioskMessage';

const OUTCOME_ICONS = {
    signed: 'checkmark',
    unsigned: 'chatbubbles-outline',
    failed: 'alert-circle-outline',
} as const;

export type KioskOutcome = keyof typeof OUTCOME_ICONS;

interface HandBackScreenProps {
    outcome: KioskOutcome;
    onExitRequest: () => void;
}

export function HandBackScreen({ outcome, onExitRequest }: HandBackScreenProps): ReactNode {
    const { t } = useTranslation('kiosk');
    const { practitionerName } = usePractice();
    return (
        <Screen
            gradient="corner"
            width="form"
            footer={
                <Button
                    icon="lock-closed-outline"
                    label={t('exit.button')}
                    onPress={onExitRequest}
                />
            }
        >
            <Column justify="center" style={styles.content}>
                <KioskMessage
                    icon={OUTCOME_ICONS[outcome]}
                    title={t(`handBack.${outcome}.title`)}
                    emphasis={t(`handBack.${outcome}.emphasis`)}
                    message={t(`handBack.${outcome}.message`, { name: practitionerName })}
                />
            </Column>
        </Screen>
    );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
