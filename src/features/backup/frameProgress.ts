import type { ReportProgress } from '../../utils/task';
import { getRowCount, type Manifest } from './format/manifest';

/** The returned function reports that one more row frame or file frame has been processed. */
export function createFrameProgress(
    manifest: Manifest,
    reportProgress: ReportProgress,
): () => Promise<void> {
    const totalFrameCount = manifest.tables.reduce(
        (count, table) => count + table.frameCount,
        getRowCount(manifest, 'stored_file'),
    );
    let processedFrameCount = 0;
    return () => {
        processedFrameCount += 1;
        return reportProgress(processedFrameCount / totalFrameCount);
    };
}
