import { useNavigation } from '@react-navigation/native';
import {
    createNativeStackNavigator,
    type NativeStackNavigationProp,
} from '@react-navigation/native-stack';

import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
    return useNavigation();
}
