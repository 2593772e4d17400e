import { z } from 'zod';

export const DATASET_NAMES = ['sample', 'empty', 'large'] as const;

export type DatasetName = (typeof DATASET_NAMES)[number];

const previewOptionsSchema = z.object({
    data: z.enum(DATASET_NAMES),
    deniedPermissions: z.array(z.enum(['notifications', 'camera', 'photos', 'calendar'])),
    unavailableServices: z.array(z.enum(['sms', 'biometrics', 'database'])),
    /** The local time at which the app's clock starts. */
    startTime: z.iso.datetime({ local: true }).nullable(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Returns null if `queryString` has no `data` parameter. */
export function parsePreviewOptions(queryString: string): PreviewOptions | null {
    const parameters = new URLSearchParams(queryString);
    if (!parameters.has('data')) {
        return null;
    }
    return previewOptionsSchema.parse({
        data: parameters.get('data'),
        deniedPermissions: parameters.get('deniedPermissions')?.split(',') ?? [],
        unavailableServices: parameters.get('unavailableServices')?.split(',') ?? [],
        startTime: parameters.get('startTime'),
    });
}
