export const CORE_STATEMENTS: readonly string[] = [
    `CREATE TABLE client (
        id TEXT PRIMARY KEY,
        first_name TEXT NOT NULL,
        last_name TEXT NOT NULL,
        normalized_name TEXT NOT NULL,
        dob TEXT,
        phone TEXT,
        phone_digits TEXT,
        email TEXT,
        address TEXT,
        emergency_contact TEXT,
        insurance_member_id TEXT,
        alert TEXT,
        rebook_days INTEGER CHECK (rebook_days > 0),
        imported_last_visit_date TEXT,
        archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
        created_at TEXT NOT NULL,
        updated_at TEXT NOT NULL,
        CHECK (first_name <> '' OR last_name <> '')
    ) STRICT`,
    'CREATE INDEX client_by_name ON client (normalized_name)',

    `CREATE TABLE stored_file (
        id TEXT PRIMARY KEY,
        client_id TEXT REFERENCES client (id) ON DELETE CASCADE,
        key_hex TEXT NOT NULL,
        mime_type TEXT NOT NULL,
        byte_count INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX stored_file_by_client ON stored_file (client_id)',

    `CREATE TABLE practice (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL,
        practitioner_name TEXT NOT NULL,
        credentials TEXT NOT NULL,
        profession TEXT NOT NULL,
        default_format TEXT NOT NULL,
        letterhead_text TEXT NOT NULL,
        logo_file_id TEXT REFERENCES stored_file (id),
        npi TEXT,
        tax_id TEXT
    ) STRICT`,
    'CREATE UNIQUE INDEX practice_single_row ON practice ((TRUE))',

    `CREATE TABLE audit_event (
        id INTEGER PRIMARY KEY,
        type TEXT NOT NULL,
        client_id TEXT,
        record_id TEXT,
        occurred_at TEXT NOT NULL
    ) STRICT`,
];
