import type { AppArea } from './appArea';
import { useAppAreas } from './AppAreasContext';
import { MAIN_TAB_NAMES } from './routes';

/** The registered tabs, in the order of MAIN_TAB_NAMES. */
export function useMainTabs(): NonNullable<AppArea['mainTabs']> {
    const tabs = useAppAreas().flatMap((area) => area.mainTabs ?? []);
    return MAIN_TAB_NAMES.flatMap((name) => tabs.filter((tab) => tab.name === name));
}
