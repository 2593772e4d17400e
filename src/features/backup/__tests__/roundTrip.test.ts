import fc from 'fast-check';

import { createEmptyContext, type TestContext } from '../../../../test/createTestContext';
import {
    createBackupBytes,
    createBackupContext,
    createSampleBackupContext,
    openBackupBytes,
    readAllRecords,
    readRestoredRecords,
    restoreOnNewDevice,
    splitFrames,
} from '../../../../test/factories/backups';
import { createTestClient } from '../../../../test/factories/clients';
import { sql } from '../../../database/kysely';
import { insertRowsJson, listRowBatches, listTables, readRowsJson } from '../tableRepository';

describe('a backup of the sample practice, restored on a new device', () => {
    let source: TestContext;
    let restored: TestContext;
    let bytes: Uint8Array;

    beforeAll(async () => {
        source = await createSampleBackupContext();
        bytes = await createBackupBytes(source);
        restored = await restoreOnNewDevice(bytes);
    });

    it('has a different database key', () => {
        expect(restored.dataDirectory.databaseKeyHex).not.toBe(source.dataDirectory.databaseKeyHex);
    });

    it('has every row and file of the original', async () => {
        expect(await readRestoredRecords(restored)).toEqual(await readAllRecords(source));
    });

    it('lists every table of the schema, empty ones included', async () => {
        const { manifest } = await openBackupBytes(source.services, bytes);

        const expectedNames = Object.keys((await readAllRecords(source)).rows);
        expect(manifest.tables.map((table) => table.name).sort()).toEqual(expectedNames.sort());
    });

    it('keeps every contentHash valid', async () => {
        const notes = await restored.database
            .selectFrom('note')
            .select(['signedContent', 'contentHash'])
            .where('status', '=', 'signed')
            .execute();

        const hashes = await Promise.all(
            notes.map((note) => restored.services.cryptography.hashText(note.signedContent!)),
        );

        expect(hashes.length).toBeGreaterThan(0);
        expect(hashes).toEqual(notes.map((note) => note.contentHash));
    });

    it('rebuilds the search index', async () => {
        const query = sql`SELECT rowid FROM search_note WHERE search_note MATCH 'neck'`;
        const expectedRows = (await query.execute(source.database)).rows;

        const { rows } = await query.execute(restored.database);

        expect(rows.length).toBeGreaterThan(0);
        expect(rows).toHaveLength(expectedRows.length);
    });

    it('keeps signed notes immutable', async () => {
        const update = restored.database.updateTable('note').set({ painAfter: 0 }).execute();

        await expect(update).rejects.toThrow('immutable');
    });

    it.each(['Okafor', 'trapezius', 'Harbour Massage', 'stored_file'])(
        'does not contain "%s" as plaintext',
        (text) => {
            expect(Buffer.from(bytes).includes(text)).toBe(false);
        },
    );
});

it('restores a table that spans several frames', async () => {
    const source = await createBackupContext();
    const initialFrameCount = splitFrames(await createBackupBytes(source)).frames.length;
    for (let index = 0; index < 3; index += 1) {
        await createTestClient(source, { alert: '🖐️é"'.repeat(70_000) });
    }

    const bytes = await createBackupBytes(source);

    expect(splitFrames(bytes).frames).toHaveLength(initialFrameCount + 2);
    expect(await readRestoredRecords(await restoreOnNewDevice(bytes))).toEqual(
        await readAllRecords(source),
    );
});

describe('row JSON', () => {
    it('can represent every column type of the schema', async () => {
        const { database } = await createEmptyContext();

        const columns = (await listTables(database)).flatMap((table) => table.columns);

        const supportedTypes = ['TEXT', 'INTEGER', 'REAL'];
        expect(columns.filter(({ type }) => !supportedTypes.includes(type))).toEqual([]);
    });

    it('preserves arbitrary text, integers, reals and nulls', async () => {
        const { database } = await createEmptyContext();
        await sql`CREATE TABLE sample (a TEXT, b INTEGER, c REAL) STRICT`.execute(database);
        const rowArbitrary = fc.tuple(
            fc.option(fc.oneof(fc.string({ unit: 'binary' }), fc.json())),
            fc.option(fc.maxSafeInteger()),
            fc.option(fc.integer().map((value) => value / 3)),
        );
        for (const row of fc.sample(rowArbitrary, { seed: 8, numRuns: 300 })) {
            await sql`INSERT INTO sample VALUES (${sql.join(row)})`.execute(database);
        }
        const table = (await listTables(database)).at(-1)!;
        const [batch] = await listRowBatches(database, table);
        const json = await readRowsJson(database, table, batch!);
        const expected = await sql`DELETE FROM sample RETURNING *`.execute(database);

        await insertRowsJson(database, { name: 'sample', columnNames: ['a', 'b', 'c'] }, json);

        expect((await sql`SELECT * FROM sample`.execute(database)).rows).toEqual(expected.rows);
    });
});
