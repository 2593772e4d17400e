import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, radii } from '../../../../designs/tokens';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Flex';
import { Icon } from '../../../components/ui/Icon';
import { Typography } from '../../../components/ui/Typography';
import { useTheme } from '../../../components/ui/useTheme';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { formatSignerName } from '../../practice/practice';
import type { VerifiedSignature } from '../note';

const APPEARANCES = {
    valid: {
        icon: 'lock-closed',
        color: 'successText',
        surface: 'successSurface',
        titleKey: 'title',
    },
    invalid: {
        icon: 'warning',
        color: 'dangerText',
        surface: 'dangerSurface',
        titleKey: 'hashInvalidTitle',
    },
} as const;

export function SignatureCard({
    signature,
    children,
}: PropsWithChildren<{ signature: VerifiedSignature }>): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'signature' });
    const { colors } = useTheme();
    const formatter = useDateFormatter();
    const { signedAt, utcOffsetMinutes, isHashValid } = signature;
    const { icon, color, surface, titleKey } = APPEARANCES[isHashValid ? 'valid' : 'invalid'];
    return (
        <Card gap="md">
            <Row gap="md">
                <View style={[styles.disc, { backgroundColor: colors[surface] }]}>
                    <Icon name={icon} color={color} size="lg" />
                </View>
                <Column flex={1}>
                    <Typography role="heading" variant="bodyStrong" color={color}>
                        {t(titleKey)}
                    </Typography>
                    <Typography variant="caption">
                        {t('signer', { signerName: formatSignerName(signature) })}
                    </Typography>
                    <Typography variant="caption" color="textSecondary">
                        {formatter.formatDateTimeWithOffset(signedAt, utcOffsetMinutes)}
                    </Typography>
                </Column>
            </Row>
            {!isHashValid && <Banner tone="danger" message={t('hashInvalid')} />}
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    disc: {
        width: layout.touchTarget,
        height: layout.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.full,
    },
});
