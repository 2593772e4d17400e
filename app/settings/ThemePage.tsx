import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '../../src/components/ui/OptionList';
import { Screen } from '../../src/components/ui/Screen';
import { THEME_PREFERENCES } from '../../src/features/preferences/preferences';
import { usePreference, useUpdatePreferences } from '../../src/features/preferences/usePreferences';
import { StackHeader } from '../navigation/StackHeader';

const THEME_ICONS = {
    system: 'phone-portrait-outline',
    light: 'sunny-outline',
    dark: 'moon-outline',
} as const;

export function ThemePage(): ReactNode {
    const { t } = useTranslation('settings', { keyPrefix: 'theme' });
    const selectedTheme = usePreference('theme');
    const updatePreferences = useUpdatePreferences();
    return (
        <Screen width="form" header={<StackHeader title={t('title')} />}>
            <OptionList
                accessibilityLabel={t('title')}
                options={THEME_PREFERENCES.map((theme) => ({
                    value: theme,
                    label: t(`${theme}.label`),
                    description: t(`${theme}.description`),
                    icon: THEME_ICONS[theme],
                }))}
                value={selectedTheme}
                onChange={(theme) => updatePreferences({ theme })}
            />
        </Screen>
    );
}
