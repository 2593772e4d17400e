import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Row } from '../../../components/ui/Flex';
import { Icon } from '../../../components/ui/Icon';
import { RaisedSurface } from '../../../components/ui/RaisedSurface';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { useServices } from '../../../services/ServicesContext';

const DIGIT_ROWS = ['123', '456', '789'];
const COMPACT_WINDOW_HEIGHT = 740;

interface PasscodeKeypadProps {
    digits: string;
    onChange: (digits: string) => void;
    onBiometricsPress?: () => void;
    areDigitsDisabled?: boolean;
}

const DigitKeyContent = memo(function DigitKeyContent({ digit }: { digit: string }): ReactNode {
    return (
        <>
            <RaisedSurface />
            <Typography variant="number" maxFontSizeMultiplier={1.2}>
                {digit}
            </Typography>
        </>
    );
});

export function PasscodeKeypad({
    digits,
    onChange,
    onBiometricsPress,
    areDigitsDisabled = false,
}: PasscodeKeypadProps): ReactNode {
    const { t } = useTranslation('lock');
    const { haptics } = useServices();
    const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
    const keyStyle = [styles.key, isCompact && styles.compactKey];

    function renderDigitKey(digit: string): ReactNode {
        return (
            <Touchable
                key={digit}
                aria-label={digit}
                disabled={areDigitsDisabled}
                onPress={() => {
                    haptics.playTick();
                    onChange(digits + digit);
                }}
                style={keyStyle}
            >
                <DigitKeyContent digit={digit} />
            </Touchable>
        );
    }

    return (
        <Column gap={isCompact ? 'sm' : 'lg'} align="center">
            {DIGIT_ROWS.map((rowDigits) => (
                <Row key={rowDigits} gap="xl">
                    {[...rowDigits].map(renderDigitKey)}
                </Row>
            ))}
            <Row gap="xl">
                {onBiometricsPress ? (
                    <Touchable
                        aria-label={t('useBiometrics')}
                        onPress={onBiometricsPress}
                        style={keyStyle}
                    >
                        <Icon name="finger-print-outline" size="xl" />
                    </Touchable>
                ) : (
                    <View style={keyStyle} />
                )}
                {renderDigitKey('0')}
                <Touchable
                    aria-label={t('deleteDigit')}
                    onPress={() => onChange(digits.slice(0, -1))}
                    style={keyStyle}
                >
                    <Icon name="backspace-outline" size="xl" />
                </Touchable>
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create({
    key: { width: 76, height: 76, alignItems: 'center', justifyContent: 'center' },
    compactKey: { width: 56, height: 56 },
});
