import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { Chip } from '../../src/components/ui/Chip';
import { ChipGroup } from '../../src/components/ui/ChipGroup';
import type { ClientTab } from '../navigation/appArea';
import type { ClientTabId } from './routes';

/** Keeps the previous tab visible beside the selected one. */
const SELECTED_TAB_OFFSET = 112;

interface ClientTabBarProps {
    tabs: readonly ClientTab[];
    /** In the order of `tabs`. */
    recordCounts: readonly number[];
    selectedId: ClientTabId | undefined;
    onSelect: (tabId: ClientTabId) => void;
}

export function ClientTabBar({
    tabs,
    recordCounts,
    selectedId,
    onSelect,
}: ClientTabBarProps): ReactNode {
    const { t } = useTranslation('clients');
    const scrollRef = useRef<ScrollView>(null);

    function scrollToTab({ nativeEvent }: LayoutChangeEvent): void {
        const x = Math.max(0, nativeEvent.layout.x - SELECTED_TAB_OFFSET);
        scrollRef.current?.scrollTo({ x, animated: false });
    }

    return (
        <ChipGroup
            role="tablist"
            accessibilityLabel={t('file.tabs')}
            isScrollable
            scrollRef={scrollRef}
        >
            {tabs.map(({ id, label }, index) => (
                <Chip
                    key={id}
                    role="tab"
                    label={recordCounts[index] ? `${label} ${recordCounts[index]}` : label}
                    isSelected={id === selectedId}
                    onLayout={id === selectedId ? scrollToTab : undefined}
                    onPress={() => onSelect(id)}
                />
            ))}
        </ChipGroup>
    );
}
