#!/usr/bin/env node
// Decrypts a Thenar backup with Node's standard library alone. See docs/backup-format.md.
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { mkdirSync, openSync, readSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const USAGE = 'Usage: node decryptBackup.mjs BACKUP_FILE OUTPUT_DIRECTORY';
const HEADER_BYTE_COUNT = 48;
const MAX_FRAME_BYTE_COUNT = 64 * 1024 * 1024;
const MAX_ITERATION_COUNT = 2_000_000;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
const ZIP_HEADER = { sizeOffset: 18, nameLengthOffset: 26, extraLengthOffset: 28, byteCount: 30 };
const FILE_EXTENSIONS = {
    'application/json': 'json',
    'application/pdf': 'pdf',
    'image/jpeg': 'jpg',
    'image/png': 'png',
    'image/svg+xml': 'svg',
};

/** Reads one line from standard input. A terminal does not echo it. */
async function readPassword() {
    const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
    if (process.stdin.isTTY) {
        console.error('Type the backup password and press Enter.');
    }
    const { value: password = '' } = await lines[Symbol.asyncIterator]().next();
    lines.close();
    return password;
}

function readBytes(descriptor, byteCount) {
    const bytes = Buffer.alloc(byteCount);
    if (readSync(descriptor, bytes) < byteCount) {
        throw new Error('BACKUP_FILE is truncated.');
    }
    return bytes;
}

function deriveKey(header, password) {
    if (header.toString('latin1', 0, 8) !== 'THENARBK') {
        throw new Error('BACKUP_FILE does not start with the magic bytes THENARBK.');
    }
    const formatVersion = header.readUInt32BE(8);
    const iterationCount = header.readUInt32BE(12);
    if (formatVersion !== 1) {
        throw new Error(`Format version ${formatVersion} is not supported.`);
    }
    if (iterationCount > MAX_ITERATION_COUNT) {
        throw new Error(`Iteration count ${iterationCount} exceeds ${MAX_ITERATION_COUNT}.`);
    }
    const salt = header.subarray(16, 32);
    return pbkdf2Sync(password.normalize('NFC'), salt, iterationCount, 32, 'sha256');
}

function decryptPayload(payload, key, additionalData = Buffer.alloc(0)) {
    try {
        const decipher = createDecipheriv(
            'aes-256-gcm',
            key,
            payload.subarray(0, NONCE_BYTE_COUNT),
        );
        decipher.setAAD(additionalData).setAuthTag(payload.subarray(-TAG_BYTE_COUNT));
        const ciphertext = payload.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
        return Buffer.concat([decipher.update(ciphertext), decipher.final()]);
    } catch (cause) {
        throw new Error('Decryption failed: wrong password or corrupted BACKUP_FILE.', { cause });
    }
}

/** The archive has one uncompressed entry, which follows its local file header. */
function readZipEntry(archive) {
    const offset =
        ZIP_HEADER.byteCount +
        archive.readUInt16LE(ZIP_HEADER.nameLengthOffset) +
        archive.readUInt16LE(ZIP_HEADER.extraLengthOffset);
    return archive.toString('utf8', offset, offset + archive.readUInt32LE(ZIP_HEADER.sizeOffset));
}

function createFrameReader(backupPath, password) {
    const descriptor = openSync(backupPath);
    const header = readBytes(descriptor, HEADER_BYTE_COUNT);
    const key = deriveKey(header, password);
    let frameIndex = 0;

    function readFrame() {
        const byteCount = readBytes(descriptor, 4).readUInt32BE();
        if (byteCount > MAX_FRAME_BYTE_COUNT) {
            throw new Error(`Frame ${frameIndex} exceeds ${MAX_FRAME_BYTE_COUNT} bytes.`);
        }
        frameIndex += 1;
        return readBytes(descriptor, byteCount);
    }

    function readRecordFrame({ isLast = false } = {}) {
        const position = Buffer.of(0, 0, 0, 0, isLast ? 1 : 0);
        position.writeUInt32BE(frameIndex);
        const archive = decryptPayload(readFrame(), key, Buffer.concat([header, position]));
        return JSON.parse(readZipEntry(archive));
    }

    return { readFrame, readRecordFrame };
}

function writeOutputFile(directory, baseName, extension, content) {
    if (!/^[\w-]+$/.test(baseName)) {
        throw new Error(`baseName ${JSON.stringify(baseName)} is not a valid file name.`);
    }
    mkdirSync(directory, { recursive: true });
    writeFileSync(join(directory, `${baseName}.${extension}`), content);
}

function readTableRows(reader, { columnNames, frameCount }) {
    return Array.from({ length: frameCount }, () => reader.readRecordFrame())
        .flat()
        .map((values) =>
            Object.fromEntries(columnNames.map((name, index) => [name, values[index]])),
        );
}

/** Returns the ids of the files whose frame is empty. */
function extractFiles(reader, storedFileRows, directory) {
    const missingFileIds = [];
    for (const row of storedFileRows.toSorted((first, second) => (first.id < second.id ? -1 : 1))) {
        const payload = reader.readFrame();
        if (payload.length === 0) {
            missingFileIds.push(row.id);
        } else {
            const content = decryptPayload(payload, Buffer.from(row.key_hex, 'hex'));
            writeOutputFile(directory, row.id, FILE_EXTENSIONS[row.mime_type] ?? 'bin', content);
        }
    }
    return missingFileIds;
}

function extractBackup(reader, outputDirectory) {
    const manifest = reader.readRecordFrame();
    // Not recursive, so that an existing directory is an error and nothing is overwritten.
    mkdirSync(outputDirectory, { mode: 0o700 });
    writeOutputFile(outputDirectory, 'manifest', 'json', JSON.stringify(manifest, null, 2));

    let storedFileRows = [];
    for (const table of manifest.tables) {
        const rows = readTableRows(reader, table);
        const json = JSON.stringify(rows, null, 2);
        writeOutputFile(join(outputDirectory, 'tables'), table.name, 'json', json);
        if (table.name === 'stored_file') {
            storedFileRows = rows;
        }
    }

    const missingFileIds = extractFiles(reader, storedFileRows, join(outputDirectory, 'files'));
    if (reader.readRecordFrame({ isLast: true }).missingFileIds.join() !== missingFileIds.join()) {
        throw new Error('The empty file frames differ from missingFileIds in the trailer.');
    }
    missingFileIds.forEach((id) => console.error(`File ${id} was missing at backup time.`));
}

try {
    const [backupPath, outputDirectory] = process.argv.slice(2);
    if (outputDirectory === undefined) {
        throw new Error(USAGE);
    }
    extractBackup(createFrameReader(backupPath, await readPassword()), outputDirectory);
    console.log(`Wrote unencrypted records to ${outputDirectory}.`);
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
}
