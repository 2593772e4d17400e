import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { biometrics } from '../biometrics';
import { screenPrivacy } from '../screenPrivacy';
import { secretStore } from '../secretStore';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-local-authentication', () => ({
    SecurityLevel: { SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
    authenticateAsync: jest.fn(),
    getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
    enableAppSwitcherProtectionAsync: jest.fn(),
    preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
    getItemAsync: jest.fn(),
    setItemAsync: jest.fn(),
}));

afterEach(() => {
    jest.clearAllMocks();
    jest.restoreAllMocks();
});

describe('biometrics', () => {
    const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };

    it.each([
        [SecurityLevel.SECRET, false],
        [SecurityLevel.BIOMETRIC_WEAK, false],
        [SecurityLevel.BIOMETRIC_STRONG, true],
    ])('maps security level %d to availability %s', async (level, isAvailable) => {
        jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

        expect(await biometrics.isAvailable()).toBe(isAvailable);
    });

    it('accepts neither the device passcode nor a weak biometric', async () => {
        jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

        await biometrics.authenticateUser(PROMPT);

        expect(authenticateAsync).toHaveBeenCalledWith(
            expect.objectContaining({
                disableDeviceFallback: true,
                biometricsSecurityLevel: 'strong',
            }),
        );
    });

    it('treats a native error as a mismatch', async () => {
        jest.mocked(authenticateAsync).mockRejectedValue(new Error('no activity'));

        expect(await biometrics.authenticateUser(PROMPT)).toBe(false);
    });
});

describe('screenPrivacy', () => {
    it('blurs the app switcher at full intensity on iOS', async () => {
        jest.replaceProperty(Platform, 'OS', 'ios');

        await screenPrivacy.enableProtection();

        expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
    });

    it('sets the secure flag under a new key on each call on Android', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');

        await screenPrivacy.enableProtection();
        await screenPrivacy.enableProtection();

        expect(new Set(jest.mocked(preventScreenCaptureAsync).mock.calls.flat()).size).toBe(2);
    });
});

describe('secretStore', () => {
    it('writes entries for this device only', async () => {
        await secretStore.setSecret('passcode', 'value');

        expect(SecureStore.setItemAsync).toHaveBeenCalledWith('passcode', 'value', {
            keychainAccessible: 'whenUnlockedThisDeviceOnly',
        });
    });

    it('does not map a keychain failure to a missing entry', async () => {
        jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('keychain locked'));

        await expect(secretStore.getSecret('dataDirectory')).rejects.toThrow('keychain locked');
    });
});
