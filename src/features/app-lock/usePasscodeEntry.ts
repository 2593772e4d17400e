import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataContext } from '../../hooks/useDataContext';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { recordAuditEvent } from '../audit-log/auditLogRepository';
import { MAX_PASSCODE_LENGTH } from './passcode';
import { useLock } from './useLock';
import { useLockoutCountdown } from './useLockoutCountdown';

interface PasscodeEntry {
    digits: string;
    digitCount: number;
    error: string | null;
    isLockedOut: boolean;
    changeDigits: (digits: string) => void;
}

/** Collects digits and verifies them once the passcode's length is reached. */
export function usePasscodeEntry(onAccepted: () => void): PasscodeEntry {
    const { t } = useTranslation('lock');
    const context = useDataContext();
    const handleError = useErrorHandler(t('checkFailed'));
    const { passcodeLimiter, passcodeRecord, verifyPasscode } = useLock();
    const { remainingTime, refreshCountdown } = useLockoutCountdown(passcodeLimiter);
    const [digits, setDigits] = useState('');
    const [isRejected, setIsRejected] = useState(false);
    const digitCount = passcodeRecord?.digitCount ?? MAX_PASSCODE_LENGTH;

    async function submitPasscode(passcode: string): Promise<void> {
        const result = await verifyPasscode(passcode).finally(() => setDigits(''));
        setIsRejected(result === 'rejected');
        refreshCountdown();
        if (result === 'accepted') {
            onAccepted();
        }
        if (result === 'lockoutStarted') {
            await recordAuditEvent(context, { type: 'lockoutStarted' });
        }
    }

    function changeDigits(nextDigits: string): void {
        const isVerifying = digits.length === digitCount;
        if (isVerifying) {
            return;
        }
        setDigits(nextDigits);
        setIsRejected(false);
        if (nextDigits.length === digitCount) {
            submitPasscode(nextDigits).catch(handleError);
        }
    }

    const isLockedOut = remainingTime !== null;
    const rejectionError = isRejected ? t('wrongPasscode') : null;
    const error = isLockedOut ? t('lockedOut', { remainingTime }) : rejectionError;
    return { digits, digitCount, error, isLockedOut, changeDigits };
}
