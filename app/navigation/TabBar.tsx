import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '../../designs/tokens';
import { Icon } from '../../src/components/ui/Icon';
import { Touchable } from '../../src/components/ui/Touchable';
import { Typography } from '../../src/components/ui/Typography';
import { createStyleHook } from '../../src/components/ui/useTheme';
import type { MainTabName } from './routes';
import { useMainTabs } from './useMainTabs';

const TAB_ICONS = {
    Today: 'today',
    Clients: 'people',
    Schedule: 'calendar-clear',
    Search: 'search',
    Settings: 'settings',
} as const;

interface TabContentProps {
    name: MainTabName;
    isSelected: boolean;
}

const TabContent = memo(function TabContent({ name, isSelected }: TabContentProps): ReactNode {
    const { t } = useTranslation();
    const color = isSelected ? 'accentText' : 'textSecondary';
    const icon = TAB_ICONS[name];
    return (
        <>
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size="lg" />
            <Typography
                variant={isSelected ? 'footnoteStrong' : 'footnote'}
                color={color}
                maxFontSizeMultiplier={1.2}
            >
                {t(`tabs.${name}`)}
            </Typography>
        </>
    );
});

interface TabBarProps {
    orientation: 'horizontal' | 'vertical';
    selectedIndex: number;
    onSelect: (name: MainTabName) => void;
}

export function TabBar({ orientation, selectedIndex, onSelect }: TabBarProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const tabs = useMainTabs();
    const insets = useSafeAreaInsets();
    const isHorizontal = orientation === 'horizontal';
    const insetStyle = isHorizontal
        ? {
              paddingBottom: Math.max(insets.bottom, spacing.xs),
              paddingLeft: insets.left,
              paddingRight: insets.right,
          }
        : { paddingTop: insets.top + spacing.lg, marginLeft: insets.left };

    return (
        <View role="tablist" style={[styles[orientation], insetStyle]}>
            {tabs.map(({ name }, index) => (
                <Touchable
                    key={name}
                    role="tab"
                    aria-label={t(`tabs.${name}`)}
                    aria-selected={index === selectedIndex}
                    onPress={() => onSelect(name)}
                    style={[styles.tab, isHorizontal && styles.horizontalTab]}
                >
                    <TabContent name={name} isSelected={index === selectedIndex} />
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    horizontal: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderColor: colors.chip,
        backgroundColor: colors.background,
    },
    vertical: {
        width: layout.railWidth,
        gap: spacing.sm,
        borderRightWidth: 1,
        borderColor: colors.chip,
    },
    tab: { alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
    horizontalTab: { flex: 1 },
}));
