import type { ScheduleServices } from '../../src/services/scheduleServices';
import type { PreviewEnvironment } from './previewEnvironment';

export function createPreviewScheduleServices(_environment: PreviewEnvironment): ScheduleServices {
    return {};
}
