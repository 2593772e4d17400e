export const NOTE_STATEMENTS: readonly string[] = [
    `CREATE TABLE note (
        id TEXT PRIMARY KEY,
        client_id TEXT NOT NULL REFERENCES client (id) ON DELETE CASCADE,
        appointment_id TEXT REFERENCES appointment (id),
        visit_date TEXT NOT NULL,
        treatment_minutes INTEGER,
        format TEXT NOT NULL,
        is_format_locked INTEGER NOT NULL DEFAULT 1 CHECK (is_format_locked IN (0, 1)),
        copied_from_note_id TEXT,
        pain_before INTEGER CHECK (pain_before BETWEEN 0 AND 10),
        pain_after INTEGER CHECK (pain_after BETWEEN 0 AND 10),
        status TEXT NOT NULL CHECK (status IN ('draft', 'signed')),
        created_at TEXT NOT NULL,
        updated_at TEXT NOT NULL,
        signed_at TEXT,
        content_hash TEXT,
        techniques TEXT NOT NULL,
        areas TEXT NOT NULL,
        home_care TEXT NOT NULL,
        sections TEXT NOT NULL,
        signed_content TEXT CHECK (signed_content IS NULL OR json_valid(signed_content)),
        CHECK (
            (status = 'signed') =
            (signed_at IS NOT NULL AND signed_content IS NOT NULL AND content_hash IS NOT NULL)
        )
    ) STRICT`,
    'CREATE INDEX note_by_client ON note (client_id, visit_date, created_at, status, id)',
    'CREATE INDEX note_by_visit_date ON note (visit_date, client_id)',
    'CREATE INDEX note_by_appointment ON note (appointment_id, id)',
    "CREATE INDEX draft_by_update_time ON note (updated_at) WHERE status = 'draft'",

    `CREATE TABLE addendum (
        id TEXT PRIMARY KEY,
        note_id TEXT NOT NULL REFERENCES note (id) ON DELETE CASCADE,
        client_id TEXT NOT NULL REFERENCES client (id) ON DELETE CASCADE,
        kind TEXT NOT NULL CHECK (kind IN ('addition', 'enteredInError')),
        text TEXT NOT NULL,
        author_name TEXT NOT NULL,
        created_at TEXT NOT NULL,
        utc_offset_minutes INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX addendum_by_note ON addendum (note_id, kind)',
    'CREATE INDEX addendum_by_client ON addendum (client_id)',

    `CREATE TABLE quick_phrase (
        id TEXT PRIMARY KEY,
        text TEXT NOT NULL UNIQUE,
        sort_index INTEGER NOT NULL
    ) STRICT`,

    `CREATE TABLE abbreviation (
        id TEXT PRIMARY KEY,
        short TEXT NOT NULL UNIQUE,
        expansion TEXT NOT NULL
    ) STRICT`,

    `CREATE TABLE chip (
        id TEXT PRIMARY KEY,
        group_name TEXT NOT NULL CHECK (group_name IN ('technique', 'area', 'homeCare')),
        label TEXT NOT NULL COLLATE NOCASE,
        sort_index INTEGER NOT NULL,
        UNIQUE (group_name, label)
    ) STRICT`,
];
