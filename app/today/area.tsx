import type { AppArea } from '../navigation/appArea';
import { Stack } from '../navigation/stack';
import { TodayListScreen } from './TodayListScreen';
import { TodayScreen } from './TodayScreen';

export const todayArea: AppArea = {
    stackScreens: <Stack.Screen name="TodayList" component={TodayListScreen} />,
    mainTabs: [{ name: 'Today', Component: TodayScreen }],
};
