import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../../designs/tokens';
import { Row } from '../../src/components/ui/Flex';
import { HideableView } from '../../src/components/ui/HideableView';
import { createStyleHook } from '../../src/components/ui/useTheme';
import { useHardwareBack } from '../../src/hooks/useHardwareBack';
import { useIsTablet } from '../../src/hooks/useIsTablet';
import { UnsavedInputContext, useDiscardConfirmation } from '../../src/hooks/useUnsavedInput';
import { DetailPaneContext } from './useBackAction';

interface TwoPaneLayoutProps<Id extends string> {
    selectedId: Id | null;
    onSelectionChange: (id: Id | null) => void;
    /** Called instead of `onSelectionChange` on a phone, to push a screen. */
    onOpenScreen: (id: Id) => void;
    renderList: (selectItem: (id: Id) => void) => ReactNode;
    renderDetail: (id: Id) => ReactNode;
    emptyDetail: ReactNode;
}

/**
 * A list beside its detail on a tablet, and the list alone on a phone. If the window becomes
 * narrow, an open detail stays mounted and covers the list, so rotation loses no input.
 */
export function TwoPaneLayout<Id extends string>({
    selectedId,
    onSelectionChange,
    onOpenScreen,
    renderList,
    renderDetail,
    emptyDetail,
}: TwoPaneLayoutProps<Id>): ReactNode {
    const styles = useStyles();
    const isTablet = useIsTablet();
    const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
    const runAfterConfirmation = useDiscardConfirmation(hasUnsavedInput);
    const isListCovered = !isTablet && selectedId !== null;

    function changeSelection(id: Id | null): void {
        if (id !== selectedId) {
            runAfterConfirmation(() => onSelectionChange(id));
        }
    }

    const closeDetail = (): void => changeSelection(null);
    useHardwareBack(closeDetail, isListCovered);

    return (
        <Row flex={1} align="stretch">
            <HideableView isHidden={isListCovered} style={isTablet ? styles.listPane : styles.fill}>
                {renderList(isTablet ? changeSelection : onOpenScreen)}
            </HideableView>
            {(isTablet || isListCovered) && (
                <DetailPaneContext value={{ onBack: isListCovered ? closeDetail : undefined }}>
                    <UnsavedInputContext value={setHasUnsavedInput}>
                        <View key={selectedId} style={styles.fill}>
                            {selectedId === null ? emptyDetail : renderDetail(selectedId)}
                        </View>
                    </UnsavedInputContext>
                </DetailPaneContext>
            )}
        </Row>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    listPane: {
        width: '42%',
        maxWidth: layout.listPaneWidth,
        borderRightWidth: 1,
        borderColor: colors.chip,
    },
    fill: { flex: 1 },
}));
