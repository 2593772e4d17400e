export const ATTACHMENT_STATEMENTS: readonly string[] = [
    `CREATE TABLE attachment (
        id TEXT PRIMARY KEY,
        client_id TEXT NOT NULL REFERENCES client (id) ON DELETE CASCADE,
        kind TEXT NOT NULL CHECK (kind IN ('photo', 'scan', 'pdf')),
        file_id TEXT NOT NULL REFERENCES stored_file (id),
        thumbnail_file_id TEXT REFERENCES stored_file (id),
        width INTEGER,
        height INTEGER,
        caption TEXT NOT NULL,
        created_at TEXT NOT NULL,
        CHECK (
            (kind <> 'pdf') =
            (thumbnail_file_id IS NOT NULL AND width IS NOT NULL AND height IS NOT NULL)
        )
    ) STRICT`,
    'CREATE INDEX attachment_by_client ON attachment (client_id, created_at)',
    'CREATE INDEX attachment_by_file ON attachment (file_id)',
    'CREATE INDEX attachment_by_thumbnail_file ON attachment (thumbnail_file_id)',
];
