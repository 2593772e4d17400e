import type { AppArea } from '../navigation/appArea';
import { SearchScreen } from './SearchScreen';

export const searchArea: AppArea = { mainTabs: [{ name: 'Search', Component: SearchScreen }] };
