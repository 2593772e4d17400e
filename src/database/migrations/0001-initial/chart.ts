export const CHART_STATEMENTS: readonly string[] = [
    `CREATE TABLE chart_symbol (
        symbol_index INTEGER NOT NULL UNIQUE CHECK (symbol_index BETWEEN 0 AND 11),
        name TEXT NOT NULL,
        color TEXT NOT NULL
    ) STRICT`,

    `CREATE TABLE chart_label (
        id TEXT PRIMARY KEY,
        text TEXT NOT NULL COLLATE NOCASE UNIQUE
    ) STRICT`,

    `CREATE TABLE chart_image (
        id TEXT PRIMARY KEY,
        client_id TEXT REFERENCES client (id) ON DELETE CASCADE,
        file_id TEXT NOT NULL UNIQUE REFERENCES stored_file (id),
        name TEXT NOT NULL,
        width INTEGER NOT NULL CHECK (width > 0),
        height INTEGER NOT NULL CHECK (height > 0)
    ) STRICT`,
    'CREATE INDEX chart_image_by_client ON chart_image (client_id)',

    `CREATE TABLE chart_mark (
        id TEXT PRIMARY KEY,
        note_id TEXT NOT NULL REFERENCES note (id) ON DELETE CASCADE,
        client_id TEXT NOT NULL REFERENCES client (id) ON DELETE CASCADE,
        sort_index INTEGER NOT NULL,
        artwork_version INTEGER NOT NULL,
        view TEXT NOT NULL CHECK (view IN ('front', 'back', 'spine', 'face', 'custom')),
        custom_image_id TEXT REFERENCES chart_image (id),
        kind TEXT NOT NULL CHECK (kind IN ('symbol', 'label', 'stroke')),
        symbol_index INTEGER CHECK (symbol_index BETWEEN 0 AND 11),
        text TEXT,
        color TEXT NOT NULL,
        region TEXT,
        points TEXT NOT NULL,
        CHECK ((view = 'custom') = (custom_image_id IS NOT NULL)),
        CHECK ((kind = 'symbol') = (symbol_index IS NOT NULL)),
        CHECK ((kind = 'label') = (text IS NOT NULL))
    ) STRICT`,
    'CREATE INDEX chart_mark_by_note ON chart_mark (note_id, sort_index)',
    'CREATE INDEX chart_mark_by_client ON chart_mark (client_id)',
    'CREATE INDEX chart_mark_by_custom_image ON chart_mark (custom_image_id)',
];
