import { z } from 'zod';

import { LATEST_SCHEMA_VERSION } from '../../../database/migrate';
import { preferencesSchema } from '../../preferences/preferences';
import { BackupError } from '../BackupError';
import type { FrameReader } from './frameReader';

const versionSchema = z.object({ schemaVersion: z.int().positive() });

const manifestSchema = versionSchema.extend({
    createdAt: z.iso.datetime(),
    appVersion: z.string(),
    preferences: preferencesSchema.nullable(),
    tables: z.array(
        z.object({
            name: z.string(),
            columnNames: z.array(z.string()).nonempty(),
            rowCount: z.int().nonnegative(),
            frameCount: z.int().nonnegative(),
        }),
    ),
    /** The total plaintext size of the stored files. */
    fileByteCount: z.int().nonnegative(),
});

const trailerSchema = z.object({ missingFileIds: z.array(z.string()) });

/** The content of the first frame. */
export type Manifest = z.infer<typeof manifestSchema>;

/** The content of the last frame. */
export type Trailer = z.infer<typeof trailerSchema>;

function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value {
    try {
        return schema.parse(JSON.parse(json));
    } catch (cause) {
        throw new BackupError('corrupted', { cause });
    }
}

export async function readManifest(reader: FrameReader): Promise<Manifest> {
    const json = await reader.readRecordFrame();
    if (parseJson(json, versionSchema).schemaVersion > LATEST_SCHEMA_VERSION) {
        throw new BackupError('newerVersion');
    }
    return parseJson(json, manifestSchema);
}

export async function readTrailer(reader: FrameReader): Promise<Trailer> {
    return parseJson(await reader.readRecordFrame({ isLast: true }), trailerSchema);
}

export function getRowCount({ tables }: Manifest, tableName: string): number {
    return tables.find((table) => table.name === tableName)?.rowCount ?? 0;
}
