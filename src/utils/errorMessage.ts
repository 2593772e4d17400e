import { i18n } from '../i18n/i18n';
import { UserFacingError } from './UserFacingError';

const STORAGE_FULL_PATTERN = /ENOSPC|no space left|disk is full|enough space|out of space/i;

/** Returns text that is safe to display: never the message of an unexpected exception. */
export function getErrorMessage(error: unknown, defaultMessage: string): string {
    if (error instanceof UserFacingError) {
        return error.message;
    }
    return STORAGE_FULL_PATTERN.test(String(error)) ? i18n.t('storageFull') : defaultMessage;
}
