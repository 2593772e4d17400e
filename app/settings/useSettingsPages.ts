import type { SettingsPage } from '../navigation/appArea';
import { useAppAreas } from '../navigation/AppAreasContext';

export function useSettingsPages(): SettingsPage[] {
    return useAppAreas().flatMap((area) => area.settingsPages ?? []);
}
