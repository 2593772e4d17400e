export const BILLING_STATEMENTS: readonly string[] = [
    `CREATE TABLE billing_settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        licence_text TEXT NOT NULL,
        signature_file_id TEXT REFERENCES stored_file (id),
        currency_code TEXT NOT NULL,
        tax TEXT,
        paper_size TEXT NOT NULL CHECK (paper_size IN ('letter', 'a4'))
    ) STRICT`,
    'CREATE INDEX billing_settings_by_signature ON billing_settings (signature_file_id)',

    `CREATE TABLE invoice_sequence (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        last_number INTEGER NOT NULL,
        next_number INTEGER NOT NULL CHECK (next_number > last_number)
    ) STRICT`,

    `CREATE TABLE billing_service (
        id TEXT PRIMARY KEY,
        description TEXT NOT NULL,
        cpt TEXT,
        fee_cents INTEGER NOT NULL CHECK (fee_cents >= 0)
    ) STRICT`,

    `CREATE TABLE invoice (
        id TEXT PRIMARY KEY,
        client_id TEXT NOT NULL REFERENCES client (id) ON DELETE CASCADE,
        number INTEGER NOT NULL UNIQUE,
        kind TEXT NOT NULL CHECK (kind IN ('receipt', 'superbill')),
        service_date TEXT NOT NULL,
        issue_date TEXT NOT NULL,
        voided_at TEXT,
        currency_code TEXT NOT NULL,
        subtotal_cents INTEGER NOT NULL,
        tax_cents INTEGER NOT NULL,
        total_cents INTEGER NOT NULL,
        paid_cents INTEGER NOT NULL CHECK (paid_cents BETWEEN 0 AND total_cents),
        payment_date TEXT,
        payment_method TEXT,
        place_of_service TEXT,
        logo_file_id TEXT REFERENCES stored_file (id),
        signature_file_id TEXT REFERENCES stored_file (id),
        icd10 TEXT NOT NULL,
        lines TEXT NOT NULL,
        memo TEXT NOT NULL,
        snapshot TEXT NOT NULL,
        CHECK ((paid_cents > 0) = (payment_date IS NOT NULL AND payment_method IS NOT NULL))
    ) STRICT`,
    'CREATE INDEX invoice_by_client ON invoice (client_id, number)',
    'CREATE INDEX invoice_by_logo ON invoice (logo_file_id)',
    'CREATE INDEX invoice_by_signature ON invoice (signature_file_id)',
];
