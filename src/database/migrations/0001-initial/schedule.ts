export const SCHEDULE_STATEMENTS: readonly string[] = [
    `CREATE TABLE appointment (
        id TEXT PRIMARY KEY,
        client_id TEXT NOT NULL REFERENCES client (id) ON DELETE CASCADE,
        start TEXT NOT NULL,
        duration_min INTEGER NOT NULL CHECK (duration_min > 0),
        status TEXT NOT NULL CHECK (status IN ('booked', 'done', 'cancelled', 'noShow')),
        reminder_min INTEGER,
        calendar_event_id TEXT
    ) STRICT`,
    'CREATE INDEX appointment_by_client ON appointment (client_id, status, start)',
    'CREATE INDEX appointment_by_start ON appointment (start)',
];
