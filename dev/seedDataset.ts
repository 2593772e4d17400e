import {
    createPasscodeRecord,
    readPasscodeRecord,
    writePasscodeRecord,
} from '../src/features/app-lock/passcode';
import { openDataContext } from '../src/features/startup/openDataContext';
import type { Services } from '../src/services/services';
import { generatePractice } from './generated-practice/generatePractice';
import { PRACTICE_SIZES } from './generated-practice/practiceSizes';
import type { DatasetName } from './previewOptions';
import { createSamplePractice } from './sample-practice/createSamplePractice';
import { SAMPLE_PASSCODE } from './sample-practice/sampleCredentials';
import { clearBrowserStorage } from './services/browserStorage';

const LARGE_DATASET_SEED = 1;

/** Creates the dataset on first use. The passcode is written last and marks it as complete. */
export async function seedDataset(dataset: DatasetName, services: Services): Promise<void> {
    if (dataset === 'empty' || (await readPasscodeRecord(services)) !== null) {
        return;
    }
    await clearBrowserStorage(dataset);
    const context = await openDataContext(services);
    if (dataset === 'large') {
        await generatePractice(context, PRACTICE_SIZES.large, LARGE_DATASET_SEED);
    } else {
        await createSamplePractice(context);
    }
    await context.database.destroy();
    await writePasscodeRecord(services, createPasscodeRecord(services, SAMPLE_PASSCODE, false));
}
