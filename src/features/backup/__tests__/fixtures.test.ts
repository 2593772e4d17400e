import { readFileSync } from 'node:fs';

import type { TestContext } from '../../../../test/createTestContext';
import { getBackupFixturePath, restoreOnNewDevice } from '../../../../test/factories/backups';
import { LATEST_SCHEMA_VERSION } from '../../../database/migrate';
import { readStoredFile } from '../../file-storage/storedFiles';
import { getNoteRecord } from '../../notes/noteRecordRepository';
import { countRecords } from '../recordCounts';

const SCHEMA_VERSIONS = Array.from({ length: LATEST_SCHEMA_VERSION }, (_, index) => index + 1);

describe.each(SCHEMA_VERSIONS)('the committed backup of schema version %d', (schemaVersion) => {
    let context: TestContext;

    beforeAll(async () => {
        context = await restoreOnNewDevice(readFileSync(getBackupFixturePath(schemaVersion)));
    });

    it('restores its clients', async () => {
        expect(await countRecords(context)).toMatchObject({ clientCount: 12 });
    });

    it('restores signed notes with valid signatures', async () => {
        const notes = await context.database
            .selectFrom('note')
            .select('id')
            .where('status', '=', 'signed')
            .execute();

        const records = await Promise.all(notes.map(({ id }) => getNoteRecord(context, id)));

        expect(new Set(records.map((record) => record.signature?.isHashValid))).toEqual(
            new Set([true]),
        );
    });

    it('restores readable files', async () => {
        const rows = await context.database.selectFrom('storedFile').selectAll().execute();

        const files = await Promise.all(rows.map(({ id }) => readStoredFile(context, id)));

        expect(files.length).toBeGreaterThan(0);
        expect(files.map((file) => file.bytes.length)).toEqual(rows.map((row) => row.byteCount));
    });
});
