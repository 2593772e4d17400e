import { addDays, toCalendarDate, type CalendarDate, type Timestamp } from '../../utils/dates';

const REMINDER_DELAY_DAYS = 7;

export interface BackupStatus {
    /** The last backup that was read back, or that the user confirmed as saved. */
    lastBackupAt: Timestamp | null;
    /** The earliest change to a record after `lastBackupAt`. */
    firstChangeAt: Timestamp | null;
    hasSignedNote: boolean;
}

export function isBackupDue(status: BackupStatus, today: CalendarDate): boolean {
    if (status.lastBackupAt === null) {
        return status.hasSignedNote;
    }
    // After the clock is set back, later changes have earlier timestamps and go unnoticed.
    if (toCalendarDate(status.lastBackupAt) > today) {
        return true;
    }
    return (
        status.firstChangeAt !== null &&
        addDays(toCalendarDate(status.firstChangeAt), REMINDER_DELAY_DAYS) <= today
    );
}
