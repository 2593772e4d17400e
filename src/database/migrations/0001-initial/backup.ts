/** These indexes order the activity log, and find the last backup and the changes since. */
export const BACKUP_STATEMENTS: readonly string[] = [
    'CREATE INDEX audit_event_by_time ON audit_event (occurred_at)',
    'CREATE INDEX audit_event_by_type ON audit_event (type, occurred_at)',
    'CREATE INDEX client_by_change_time ON client (updated_at)',
    'CREATE INDEX note_by_change_time ON note (updated_at)',
    'CREATE INDEX measure_by_change_time ON measure (taken_at)',
    'CREATE INDEX attachment_by_change_time ON attachment (created_at)',
];
