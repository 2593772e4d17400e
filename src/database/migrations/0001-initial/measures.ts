export const MEASURE_STATEMENTS: readonly string[] = [
    `CREATE TABLE measure (
        id TEXT PRIMARY KEY,
        client_id TEXT NOT NULL REFERENCES client (id) ON DELETE CASCADE,
        note_id TEXT REFERENCES note (id) ON DELETE SET NULL,
        type TEXT NOT NULL CHECK (type IN ('ROM', 'MMT', 'PSFS', 'LEFS', 'PART')),
        score REAL,
        taken_date TEXT NOT NULL,
        taken_at TEXT NOT NULL,
        data TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX measure_by_client ON measure (client_id, taken_date, taken_at)',
    'CREATE INDEX measure_by_note ON measure (note_id)',

    // BEFORE, because an update that also signs the note locks its measures.
    `CREATE TRIGGER sync_measure_taken_date
    BEFORE UPDATE OF visit_date ON note
    WHEN OLD.status = 'draft' AND NEW.visit_date <> OLD.visit_date
    BEGIN
        UPDATE measure SET taken_date = NEW.visit_date WHERE note_id = OLD.id;
    END`,
];
