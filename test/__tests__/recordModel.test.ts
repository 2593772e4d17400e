import fc from 'fast-check';

import { setBackupPassword } from '../../src/features/backup-key/backupKeyStore';
import { getResponse } from '../../src/features/forms/responseRepository';
import { getNoteRecord } from '../../src/features/notes/noteRecordRepository';
import { searchRecords } from '../../src/features/search/searchRepository';
import { createTestContext } from '../createTestContext';
import {
    createBackupBytes,
    readAllRecords,
    readRestoredRecords,
    restoreOnNewDevice,
    TEST_BACKUP_PASSWORD,
} from '../factories/backups';
import { ignoreProgress } from '../ignoreProgress';
import { COMMANDS, type Model } from '../recordModel';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 2);
const STEP_COUNT = 120;

/** The last word is a prefix of the first, and matches it too. */
const WORDS = ['sciatica', 'vertigo', 'sciatic'];
const RESULT_LIMITS = { clients: 999, notes: 999, addenda: 999, forms: 999 };

const COMMAND_NAMES = Object.keys(COMMANDS) as (keyof typeof COMMANDS)[];

const stepArbitrary = fc.record({
    // Without the second list, deletions would keep the practice nearly empty.
    commandName: fc.oneof(
        { weight: 3, arbitrary: fc.constantFrom(...COMMAND_NAMES) },
        {
            weight: 1,
            arbitrary: fc.constantFrom('addClient', 'addNote', 'signNote', 'issueInvoice'),
        },
    ),
    word: fc.constantFrom(...WORDS),
    selector: fc.nat(99),
});

async function expectSignedContentUnchanged({ context, records }: Model) {
    for (const { id, signedNote, signedForm } of records) {
        if (signedNote) {
            const { content, signature } = await getNoteRecord(context, id);
            expect({ content, signature }).toEqual(signedNote);
            expect(signature?.isHashValid).toBe(true);
        }
        if (signedForm) {
            expect(await getResponse(context, id)).toEqual(signedForm);
        }
    }
}

async function expectSearchMatchesRecords({ context, records }: Model, searchText: string) {
    const groups = await searchRecords(context, searchText, RESULT_LIMITS);
    const actualKeys = groups.flatMap(({ name, results }) =>
        results.map(({ targetId }) => `${name} ${targetId}`),
    );
    const expectedKeys = records
        .filter(({ word }) => word.startsWith(searchText))
        .map(({ group, id }) => `${group} ${id}`);
    expect(actualKeys.sort()).toEqual(expectedKeys.sort());
}

async function expectRestoreIsIdentity({ context }: Model) {
    const restored = await restoreOnNewDevice(await createBackupBytes(context));
    expect(await readRestoredRecords(restored)).toEqual(await readAllRecords(context));
}

it('keeps its invariants through random sequences of user operations', async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {
        minLength: STEP_COUNT,
        maxLength: STEP_COUNT,
    });

    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
        const context = await createTestContext();
        await setBackupPassword(context, TEST_BACKUP_PASSWORD, ignoreProgress);
        const model: Model = { context, records: [], invoiceNumbers: [] };

        for (const { commandName, ...input } of steps) {
            await COMMANDS[commandName](model, input);
            await expectSignedContentUnchanged(model);
            await expectSearchMatchesRecords(model, input.word);
        }

        expect(model.invoiceNumbers).toEqual([...new Set(model.invoiceNumbers)]);
        await expectRestoreIsIdentity(model);
    });

    await fc.assert(property, {
        seed: SEED,
        numRuns: RUN_COUNT,
        unbiased: true,
        endOnFailure: true,
    });
});
