import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Biometrics } from '../security';

export const biometrics: Biometrics = {
    isAvailable: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,

    async authenticateUser({ message, cancelLabel }) {
        try {
            const result = await authenticateAsync({
                promptMessage: message,
                cancelLabel,
                fallbackLabel: '',
                disableDeviceFallback: true,
                biometricsSecurityLevel: 'strong',
            });
            return result.success;
        } catch {
            // Android rejects without a foreground activity. The passcode remains available.
            return false;
        }
    },
};
