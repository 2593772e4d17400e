import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import type { TestContext } from '../../test/createTestContext';
import {
    createBackupBytes,
    createBackupContext,
    readAllRecords,
    TEST_BACKUP_PASSWORD,
} from '../../test/factories/backups';
import { createTestClient } from '../../test/factories/clients';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'thenar-'));
const backupPath = join(temporaryDirectory, 'backup.thenar');
let context: TestContext;

function runScript(password: string, directoryName: string) {
    const outputDirectory = join(temporaryDirectory, directoryName);
    const parameters = [join(__dirname, '../decryptBackup.mjs'), backupPath, outputDirectory];
    const result = spawnSync(process.execPath, parameters, {
        input: `${password}\n`,
        encoding: 'utf8',
    });
    return { ...result, outputDirectory };
}

function listRowValues(rows: unknown[]) {
    return rows.map((row) => Object.values(row as object));
}

beforeAll(async () => {
    context = await createBackupContext();
    await createTestClient(context, { firstName: '李 "Zoë" 🖐️' });
    writeFileSync(backupPath, await createBackupBytes(context));
});

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

it('writes every row that the app backed up', async () => {
    const tablesDirectory = join(runScript(TEST_BACKUP_PASSWORD, 'rows').outputDirectory, 'tables');

    const tables = readdirSync(tablesDirectory).map((fileName) => [
        basename(fileName, '.json'),
        listRowValues(JSON.parse(readFileSync(join(tablesDirectory, fileName), 'utf8'))),
    ]);

    const { rows } = await readAllRecords(context);
    const expectedTables = Object.keys(rows).map((name) => [name, listRowValues(rows[name]!)]);
    expect(Object.fromEntries(tables)).toEqual(Object.fromEntries(expectedTables));
});

it('writes stored files as plaintext', () => {
    const { status, outputDirectory } = runScript(TEST_BACKUP_PASSWORD, 'files');

    expect(status).toBe(0);
    expect(readFileSync(join(outputDirectory, 'files/file-b.pdf'), 'utf8')).toBe(
        'Content of file-b',
    );
});

it('exits with an error and writes nothing if the password is wrong', () => {
    const { status, stderr, outputDirectory } = runScript('incorrect', 'rejected');

    expect([status, existsSync(outputDirectory)]).toEqual([1, false]);
    expect(stderr).toContain('wrong password');
});
