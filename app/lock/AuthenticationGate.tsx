import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthenticationScreen } from './AuthenticationScreen';

/** Asks for authentication again before it renders a sensitive screen. */
export function AuthenticationGate({
    onBack,
    children,
}: PropsWithChildren<{ onBack?: () => void }>): ReactNode {
    const { t } = useTranslation('lock');
    const [isAuthenticated, setIsAuthenticated] = useState(false);
    const navigation = useNavigation();

    // A tablet's settings pane stays mounted while another tab is open.
    useEffect(() => navigation.addListener('blur', () => setIsAuthenticated(false)), [navigation]);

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
