export const FORM_STATEMENTS: readonly string[] = [
    `CREATE TABLE form_template (
        id TEXT PRIMARY KEY,
        default_key TEXT UNIQUE,
        kind TEXT NOT NULL CHECK (kind IN ('intake', 'history', 'consent')),
        title TEXT NOT NULL,
        preselected INTEGER NOT NULL CHECK (preselected IN (0, 1)),
        archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
        questions TEXT NOT NULL
    ) STRICT`,

    `CREATE TABLE form_response (
        id TEXT PRIMARY KEY,
        client_id TEXT NOT NULL REFERENCES client (id) ON DELETE CASCADE,
        template_id TEXT NOT NULL REFERENCES form_template (id),
        kind TEXT NOT NULL CHECK (kind IN ('intake', 'history', 'consent')),
        title TEXT NOT NULL,
        status TEXT NOT NULL CHECK (status IN ('draft', 'signed')),
        created_at TEXT NOT NULL,
        signed_at TEXT,
        signed_utc_offset_minutes INTEGER,
        signer_name TEXT,
        signer_relationship TEXT,
        signature_file_id TEXT REFERENCES stored_file (id),
        search_text TEXT NOT NULL,
        answers TEXT NOT NULL,
        questions TEXT NOT NULL,
        CHECK (
            (status = 'signed') = (
                signed_at IS NOT NULL AND signed_utc_offset_minutes IS NOT NULL
                AND signer_name IS NOT NULL AND signature_file_id IS NOT NULL
            )
        )
    ) STRICT`,
    'CREATE INDEX form_response_by_client ON form_response (client_id, status, signed_at)',
    'CREATE INDEX form_response_by_template ON form_response (template_id, client_id)',
    'CREATE INDEX form_response_by_signature_file ON form_response (signature_file_id)',

    `CREATE TABLE form_flag (
        id TEXT PRIMARY KEY,
        response_id TEXT NOT NULL REFERENCES form_response (id) ON DELETE CASCADE,
        client_id TEXT NOT NULL REFERENCES client (id) ON DELETE CASCADE,
        question_id TEXT NOT NULL,
        reviewed_at TEXT,
        review_comment TEXT,
        UNIQUE (response_id, question_id)
    ) STRICT`,
    'CREATE INDEX form_flag_by_client ON form_flag (client_id, reviewed_at)',
    'CREATE INDEX form_flag_unreviewed ON form_flag (response_id) WHERE reviewed_at IS NULL',

    `CREATE TABLE consent_withdrawal (
        id TEXT PRIMARY KEY,
        response_id TEXT NOT NULL UNIQUE REFERENCES form_response (id) ON DELETE CASCADE,
        client_id TEXT NOT NULL REFERENCES client (id) ON DELETE CASCADE,
        withdrawal_date TEXT NOT NULL,
        comment TEXT,
        created_at TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX consent_withdrawal_by_client ON consent_withdrawal (client_id)',
];
