import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radii, spacing } from '../../../designs/tokens';
import { useIsTablet } from '../../hooks/useIsTablet';
import { UnsavedInputContext, useDiscardConfirmation } from '../../hooks/useUnsavedInput';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Typography } from './Typography';
import { createStyleHook, useTheme } from './useTheme';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 200 };

interface SheetProps extends PropsWithChildren {
    title: string;
    onClose: () => void;
    /** For content that scrolls itself, such as a VirtualList. It gets no padding. */
    isFullHeight?: boolean;
    /** False for content that handles vertical drags itself. */
    isContentDraggable?: boolean;
}

function SheetBackground(): ReactNode {
    const styles = useStyles();
    const { gradients } = useTheme();
    return (
        <View style={styles.background}>
            <LinearGradient colors={gradients.top} style={styles.gradient} />
        </View>
    );
}

function SheetHandle(): ReactNode {
    return <View style={useStyles().handle} />;
}

/** Reads the inset inside the portal: in a tab screen it is 0, but a sheet covers the tab bar. */
function SheetScrollView({ children }: PropsWithChildren): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom }}
        >
            {children}
        </BottomSheetScrollView>
    );
}

/**
 * Open while mounted. `children` render in a portal: they have no navigation context and receive
 * new props one render late, so keep a text field's state in a component inside the sheet.
 */
export function Sheet({
    title,
    onClose,
    isFullHeight = false,
    isContentDraggable = !isFullHeight,
    children,
}: SheetProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const margin = Math.max(0, (useWindowDimensions().width - layout.formMaxWidth) / 2);
    // Centres the sheet on the screen beside the navigation rail.
    const railOffset = useIsTablet() ? layout.railWidth / 2 : 0;
    const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
    const runAfterConfirmation = useDiscardConfirmation(hasUnsavedInput);

    function requestClose(): void {
        runAfterConfirmation(onClose);
    }

    const content = (
        <UnsavedInputContext value={setHasUnsavedInput}>
            <Row justify="space-between" gap="sm" style={styles.header}>
                <Typography role="heading" variant="heading" maxFontSizeMultiplier={1.6}>
                    {title}
                </Typography>
                <IconButton
                    variant="plain"
                    icon="close"
                    accessibilityLabel={t('close')}
                    onPress={requestClose}
                />
            </Row>
            <View style={isFullHeight ? styles.fullHeightBody : styles.body}>{children}</View>
        </UnsavedInputContext>
    );

    return (
        <ModalLayer accessibilityLabel={title} onClose={requestClose}>
            <BottomSheet
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animationConfigs={ANIMATION_CONFIG}
                backgroundComponent={SheetBackground}
                handleComponent={SheetHandle}
                enableContentPanningGesture={isContentDraggable}
                enableDynamicSizing={!isFullHeight}
                enableOverDrag={false}
                overDragResistanceFactor={0}
                enablePanDownToClose={!hasUnsavedInput}
                snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
                topInset={insets.top + spacing.xl}
                onClose={onClose}
                style={{ marginLeft: margin + railOffset, marginRight: margin - railOffset }}
            >
                {isFullHeight ? content : <SheetScrollView>{content}</SheetScrollView>}
            </BottomSheet>
        </ModalLayer>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    background: {
        ...StyleSheet.absoluteFill,
        overflow: 'hidden',
        borderTopLeftRadius: radii.lg,
        borderTopRightRadius: radii.lg,
        backgroundColor: colors.background,
    },
    gradient: { height: 160 },
    handle: {
        width: 40,
        height: 4,
        alignSelf: 'center',
        marginTop: spacing.sm,
        marginBottom: spacing.xs,
        borderRadius: radii.full,
        backgroundColor: colors.track,
    },
    header: { paddingLeft: layout.gutter, paddingRight: spacing.sm, paddingBottom: spacing.sm },
    body: { gap: spacing.md, paddingHorizontal: layout.gutter, paddingBottom: spacing.xl },
    fullHeightBody: { flex: 1 },
}));
