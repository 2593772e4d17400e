// Writes the fixture of the latest schema version: npx tsx scripts/writeBackupFixture.ts
// The fixture of a released version must never be rewritten.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { LATEST_SCHEMA_VERSION } from '../src/database/migrate';
import {
    createBackupBytes,
    createSampleBackupContext,
    getBackupFixturePath,
} from '../test/factories/backups';

async function writeBackupFixture(): Promise<void> {
    const bytes = await createBackupBytes(await createSampleBackupContext());
    const path = getBackupFixturePath(LATEST_SCHEMA_VERSION);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, bytes);
    console.log(`Wrote ${bytes.length} bytes to ${path}.`);
}

void writeBackupFixture();
