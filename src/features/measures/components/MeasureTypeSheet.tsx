import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ui/ActionSheet';
import type { MeasureType } from '../../../database/tables/measures';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { usePractice } from '../../practice/usePractice';
import { MEASURE_TYPES_BY_PROFESSION } from '../measureCatalogue';
import { useClientMeasures } from '../useClientMeasures';
import { MEASURE_ICONS } from './measureIcons';

interface MeasureTypeSheetProps {
    clientId: string;
    onSelect: (type: MeasureType) => void;
    onClose: () => void;
}

export function MeasureTypeSheet({
    clientId,
    onSelect,
    onClose,
}: MeasureTypeSheetProps): ReactNode {
    const { t } = useTranslation('measures');
    const { profession } = usePractice();
    const formatter = useDateFormatter();
    const today = useToday();
    const { data: measures = [] } = useClientMeasures(clientId);

    const actions = MEASURE_TYPES_BY_PROFESSION[profession].map((type) => {
        const latestDate = measures.findLast((measure) => measure.type === type)?.takenDate;
        return {
            icon: MEASURE_ICONS[type],
            label: t(`types.${type}.shortTitle`),
            description: latestDate
                ? t('lastTaken', { date: formatter.formatCompactDate(latestDate, today) })
                : t(`types.${type}.description`),
            onPress: () => onSelect(type),
        };
    });
    return <ActionSheet title={t('create')} actions={actions} onClose={onClose} />;
}
