import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import type { SmsComposer } from '../scheduleServices';

export const smsComposer: SmsComposer = {
    async openComposer(phoneNumbers, message) {
        if (!(await isAvailableAsync())) {
            return 'unavailable';
        }
        // Android checks only for telephony hardware, and rejects if there is no default SMS app.
        return sendSMSAsync(phoneNumbers, message).then(
            () => 'opened',
            () => 'unavailable',
        );
    },
};
