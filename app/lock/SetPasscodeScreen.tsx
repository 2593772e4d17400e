import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { NewPasscodeForm } from '../../src/features/app-lock/components/NewPasscodeForm';
import { useLock } from '../../src/features/app-lock/useLock';
import { recordAuditEvent } from '../../src/features/audit-log/auditLogRepository';
import { useDataMutation } from '../../src/hooks/useDataMutation';

interface SetPasscodeScreenProps {
    onSaved?: () => void;
    onBack?: () => void;
}

/** The caller must have authenticated the user. */
export function SetPasscodeScreen({ onSaved, onBack }: SetPasscodeScreenProps): ReactNode {
    const { t } = useTranslation('lock');
    const { setPasscode } = useLock();
    const saveMutation = useDataMutation(
        async (context, passcode: string) => {
            // In this order, a reported failure always means that the old passcode still applies.
            await recordAuditEvent(context, { type: 'passcodeChanged' });
            await setPasscode(passcode);
        },
        { errorMessage: t('saveFailed'), onSuccess: onSaved },
    );
    return (
        <NewPasscodeForm header={<ScreenHeader onBack={onBack} />} onSubmit={saveMutation.mutate} />
    );
}
