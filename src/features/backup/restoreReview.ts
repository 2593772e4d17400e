import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import type { DataContext } from '../../database/dataContext';
import { getDataDirectoryUri } from '../../database/dataDirectory';
import {
    getInvoiceSequence,
    setNextInvoiceNumber,
    type InvoiceSequence,
} from '../billing/invoiceSequenceRepository';

const reviewFileSchema = z.object({ missingFileCount: z.int() });

/** What the user has yet to confirm after a restore. */
export interface RestoreReview {
    missingFileCount: number;
    invoiceSequence: InvoiceSequence;
}

/** The file is in the data directory, so it takes effect atomically with the restored records. */
function getReviewUri({ services, dataDirectory }: DataContext): string {
    return `${getDataDirectoryUri(services.fileStore, dataDirectory.name)}/restore-review.json`;
}

export function writeRestoreReview(
    context: DataContext,
    review: z.infer<typeof reviewFileSchema>,
): Promise<void> {
    const bytes = utf8fromString(JSON.stringify(review));
    return context.services.fileStore.writeFile(getReviewUri(context), bytes);
}

export async function findRestoreReview(context: DataContext): Promise<RestoreReview | null> {
    const { fileStore } = context.services;
    const uri = getReviewUri(context);
    if (!(await fileStore.hasFile(uri))) {
        return null;
    }
    const json = utf8toString(await fileStore.readFile(uri));
    const { missingFileCount } = reviewFileSchema.parse(JSON.parse(json));
    return { missingFileCount, invoiceSequence: await getInvoiceSequence(context) };
}

export async function completeRestoreReview(
    context: DataContext,
    nextInvoiceNumber: number,
): Promise<void> {
    await setNextInvoiceNumber(context, nextInvoiceNumber);
    await context.services.fileStore.deleteFile(getReviewUri(context));
}
