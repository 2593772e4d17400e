import type { IconName } from '../../../components/ui/Icon';
import type { MeasureType } from '../../../database/tables/measures';

export const MEASURE_ICONS: Record<MeasureType, IconName> = {
    ROM: 'speedometer-outline',
    MMT: 'barbell-outline',
    PSFS: 'list-outline',
    LEFS: 'walk-outline',
    PART: 'grid-outline',
};
