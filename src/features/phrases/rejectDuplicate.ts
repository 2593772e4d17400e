import { UserFacingError } from '../../utils/UserFacingError';

/** Returns a rejection handler that converts a UNIQUE violation into a UserFacingError. */
export function rejectDuplicate(message: string): (error: unknown) => never {
    return (error) => {
        throw String(error).includes('UNIQUE constraint failed')
            ? new UserFacingError(message)
            : error;
    };
}
