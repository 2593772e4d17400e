import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthenticationScreen } from './AuthenticationScreen';

/** Asks for authentication again before it renders a sensitive screen. */
export function AuthenticationGate({
    onBack,
    children,
}: PropsWithChildren<{ onBack?: () => void }>): ReactNode {
    const { t } = useTranslation('lock');
    const [isAuthenticated, setIsAuthenticated] = useState(false);
    if (isAuthenticated) {
        return children;
    }
    return (
        <AuthenticationScreen
            prompt={t('confirmIdentity')}
            onAuthenticated={() => setIsAuthenticated(true)}
            onBack={onBack}
        />
    );
}
