import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Flex';
import { LargeHeader } from '../../../components/ui/LargeHeader';
import { Screen } from '../../../components/ui/Screen';
import { MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH } from '../passcode';
import { PasscodeIndicator } from './PasscodeIndicator';
import { PasscodeKeypad } from './PasscodeKeypad';

interface NewPasscodeFormProps {
    header: ReactNode;
    onSubmit: (passcode: string) => void;
}

/** A full screen that asks for a new passcode twice. */
export function NewPasscodeForm({ header, onSubmit }: NewPasscodeFormProps): ReactNode {
    const { t } = useTranslation(['lock', 'common']);
    const [digits, setDigits] = useState('');
    const [firstEntry, setFirstEntry] = useState<string | null>(null);
    const [error, setError] = useState<string | null>(null);
    const step = firstEntry === null ? 'choose' : 'repeat';

    function submitEntry(): void {
        if (digits === firstEntry) {
            onSubmit(digits);
            return;
        }
        setError(step === 'repeat' ? t('mismatch') : null);
        setFirstEntry(step === 'choose' ? digits : null);
        setDigits('');
    }

    return (
        <Screen
            gradient="corner"
            width="form"
            header={header}
            footer={
                <Button
                    label={t('common:continue')}
                    isDisabled={digits.length < MIN_PASSCODE_LENGTH}
                    onPress={submitEntry}
                />
            }
        >
            <LargeHeader
                title={t(`${step}.title`)}
                emphasis={t(`${step}.emphasis`)}
                description={t(`${step}.description`)}
            />
            <Column justify="center" style={{ flexGrow: 1 }}>
                <PasscodeIndicator
                    enteredCount={digits.length}
                    totalCount={Math.max(digits.length, firstEntry?.length ?? MIN_PASSCODE_LENGTH)}
                    error={digits === '' ? error : null}
                />
                <PasscodeKeypad
                    digits={digits}
                    onChange={setDigits}
                    areDigitsDisabled={digits.length === MAX_PASSCODE_LENGTH}
                />
            </Column>
        </Screen>
    );
}
