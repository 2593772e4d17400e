import { countClientMeasures } from '../../src/features/measures/measureRepository';
import { i18n } from '../../src/i18n/i18n';
import type { AppArea } from '../navigation/appArea';
import { Stack } from '../navigation/stack';
import { EditMeasureScreen, NewMeasureScreen } from './MeasureFormScreens';
import { MeasureScreen } from './MeasureScreen';
import { MeasuresTab } from './MeasuresTab';
import { MeasureTrendScreen } from './MeasureTrendScreen';

export const measuresArea: AppArea = {
    stackScreens: (
        <>
            <Stack.Screen name="NewMeasure" component={NewMeasureScreen} />
            <Stack.Screen name="EditMeasure" component={EditMeasureScreen} />
            <Stack.Screen name="Measure" component={MeasureScreen} />
            <Stack.Screen name="MeasureTrend" component={MeasureTrendScreen} />
        </>
    ),
    clientTabs: [
        {
            id: 'measures',
            label: i18n.t('measures:title'),
            Component: MeasuresTab,
            countRecords: countClientMeasures,
        },
    ],
};
