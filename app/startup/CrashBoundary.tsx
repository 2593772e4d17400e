import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Screen } from '../../src/components/ui/Screen';
import { usePreference } from '../../src/features/preferences/usePreferences';
import { useServices } from '../../src/services/ServicesContext';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
    const { t } = useTranslation(['startup', 'common']);
    return (
        <Screen
            width="form"
            footer={<Button label={t('common:retry')} onPress={resetErrorBoundary} />}
        >
            <EmptyState
                icon="alert-circle-outline"
                iconColor="dangerText"
                title={t('crash.title')}
                message={t('crash.message')}
            />
        </Screen>
    );
}

/** Catches render errors, and applies the `sendsCrashReports` preference to the reporter. */
export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
    const { crashReporter } = useServices();
    const sendsCrashReports = usePreference('sendsCrashReports');

    useEffect(() => {
        crashReporter.setEnabled(sendsCrashReports);
    }, [crashReporter, sendsCrashReports]);

    return (
        <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={(error) => crashReporter.capture(error)}
        >
            {children}
        </ErrorBoundary>
    );
}
