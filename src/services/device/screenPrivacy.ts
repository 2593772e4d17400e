import { randomUUID } from 'expo-crypto';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../security';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
    enableProtection() {
        if (Platform.OS === 'ios') {
            return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
        }
        // A repeated key is ignored, and a recreated activity needs FLAG_SECURE again.
        return preventScreenCaptureAsync(randomUUID());
    },
};
