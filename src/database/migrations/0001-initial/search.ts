/** The foldings that the tokenizer's `remove_diacritics` does not perform. */
const INDEX_REPLACEMENTS = {
    '': ["''", '’', '‘', 'ʼ', '`'],
    o: ['ø', 'Ø'],
    l: ['ł', 'Ł'],
    d: ['đ', 'Đ'],
    i: ['ı'],
    ss: ['ß'],
    ae: ['æ', 'Æ'],
    oe: ['œ', 'Œ'],
};

const POSITIONS_PER_DAY = 1_000_000;

interface SearchSource {
    tableName: string;
    /** An update of one of these columns reindexes the row. */
    columnNames: string[];
    dateExpression: string;
    textExpression: string;
}

function buildJsonValuesExpression(columnName: string): string {
    return `(SELECT group_concat(value, ' ') FROM json_each(NEW.${columnName}))`;
}

const NOTE_TEXT_COLUMNS = ['sections', 'techniques', 'areas', 'home_care'];
const CLIENT_TEXT_COLUMNS = [
    'first_name',
    'last_name',
    'email',
    'address',
    'emergency_contact',
    'insurance_member_id',
    'alert',
];

const SEARCH_SOURCES: SearchSource[] = [
    {
        tableName: 'client',
        columnNames: CLIENT_TEXT_COLUMNS,
        dateExpression: 'NEW.created_at',
        textExpression: `concat_ws(' ', ${CLIENT_TEXT_COLUMNS.map((name) => `NEW.${name}`).join()})`,
    },
    {
        tableName: 'note',
        columnNames: ['visit_date', ...NOTE_TEXT_COLUMNS],
        dateExpression: 'NEW.visit_date',
        textExpression: `concat_ws(' ', ${NOTE_TEXT_COLUMNS.map(buildJsonValuesExpression).join()})`,
    },
    {
        tableName: 'addendum',
        columnNames: ['text'],
        dateExpression: 'NEW.created_at',
        textExpression: 'NEW.text',
    },
    {
        tableName: 'form_response',
        columnNames: ['search_text'],
        dateExpression: 'coalesce(NEW.signed_at, NEW.created_at)',
        textExpression: 'NEW.search_text',
    },
];

function buildFoldedExpression(textExpression: string): string {
    let expression = textExpression;
    for (const [replacement, characters] of Object.entries(INDEX_REPLACEMENTS)) {
        for (const character of characters) {
            expression = `replace(${expression}, '${character}', '${replacement}')`;
        }
    }
    return expression;
}

/**
 * Each source has an FTS5 index whose rowid is a position that ascends with the record's date.
 * A query then reads the newest matches first, without sorting all of them.
 */
function buildSearchStatements(source: SearchSource): string[] {
    const { tableName, columnNames } = source;
    const indexName = `search_${tableName}`;
    const positionTableName = `${indexName}_position`;
    const dayNumber = `CAST(julianday(date(${source.dateExpression})) AS INTEGER)`;
    const dayStart = `${dayNumber} * ${POSITIONS_PER_DAY}`;

    const insertStatements = `
        INSERT INTO ${positionTableName} (record_id, position) VALUES (NEW.id, (
            SELECT coalesce(max(position) + 1, ${dayStart}) FROM ${positionTableName}
            WHERE position >= ${dayStart} AND position < ${dayStart} + ${POSITIONS_PER_DAY}
        ));
        INSERT INTO ${indexName} (rowid, indexed_text) VALUES (
            (SELECT position FROM ${positionTableName} WHERE record_id = NEW.id),
            ${buildFoldedExpression(source.textExpression)}
        );`;
    const deleteStatements = `
        DELETE FROM ${indexName}
        WHERE rowid = (SELECT position FROM ${positionTableName} WHERE record_id = OLD.id);
        DELETE FROM ${positionTableName} WHERE record_id = OLD.id;`;

    return [
        `CREATE VIRTUAL TABLE ${indexName} USING fts5 (
            indexed_text,
            content = '',
            contentless_delete = 1,
            prefix = '1 2 3',
            tokenize = 'unicode61 remove_diacritics 2'
        )`,
        `CREATE TABLE ${positionTableName} (
            position INTEGER PRIMARY KEY,
            record_id TEXT NOT NULL UNIQUE
        ) STRICT`,
        `CREATE TRIGGER ${indexName}_insert AFTER INSERT ON ${tableName}
        BEGIN ${insertStatements} END`,
        `CREATE TRIGGER ${indexName}_update AFTER UPDATE OF ${columnNames.join()} ON ${tableName}
        WHEN ${columnNames.map((name) => `OLD.${name} IS NOT NEW.${name}`).join(' OR ')}
        BEGIN ${deleteStatements} ${insertStatements} END`,
        `CREATE TRIGGER ${indexName}_delete AFTER DELETE ON ${tableName}
        BEGIN ${deleteStatements} END`,
    ];
}

export const SEARCH_STATEMENTS: readonly string[] = SEARCH_SOURCES.flatMap(buildSearchStatements);
