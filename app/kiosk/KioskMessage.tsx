import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '../../designs/tokens';
import { Column } from '../../src/components/ui/Flex';
import { Headline } from '../../src/components/ui/Headline';
import type { IconName } from '../../src/components/ui/Icon';
import { Illustration } from '../../src/components/ui/Illustration';
import { Typography } from '../../src/components/ui/Typography';
import { usePractice } from '../../src/features/practice/usePractice';

interface KioskMessageProps {
    icon: IconName;
    title: string;
    emphasis: string;
    message: string;
}

export function KioskMessage({ icon, title, emphasis, message }: KioskMessageProps): ReactNode {
    const practice = usePractice();
    return (
        <Column gap="xl">
            <Column align="center">
                <Illustration icon={icon} />
            </Column>
            <Column gap="sm">
                <Typography variant="label" color="textSecondary" align="center">
                    {practice.name}
                </Typography>
                <Headline text={title} emphasis={emphasis} align="center" />
                <Typography color="textSecondary" align="center" style={styles.message}>
                    {message}
                </Typography>
            </Column>
        </Column>
    );
}

const styles = StyleSheet.create({
    message: { maxWidth: layout.dialogMaxWidth, alignSelf: 'center' },
});
