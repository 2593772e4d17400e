import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radii, spacing } from '../../../designs/tokens';
import { ModalLayer } from './ModalLayer';
import { Typography } from './Typography';
import { createStyleHook } from './useTheme';

interface DialogProps extends PropsWithChildren {
    title: string;
    message?: string;
    onClose: () => void;
}

/** Open while mounted. `children` render in a portal, as in Sheet. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <ModalLayer accessibilityLabel={title} onClose={onClose}>
            <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                style={[styles.panel, { marginVertical: insets.top + spacing.lg }]}
                contentContainerStyle={styles.content}
            >
                <Typography role="heading" variant="heading">
                    {title}
                </Typography>
                {message !== undefined && (
                    <Typography color="textSecondary" style={styles.message}>
                        {message}
                    </Typography>
                )}
                {children}
            </ScrollView>
        </ModalLayer>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    panel: {
        flexGrow: 0,
        width: '88%',
        maxWidth: layout.dialogMaxWidth,
        alignSelf: 'center',
        borderRadius: radii.lg,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.card,
    },
    content: { gap: spacing.md, padding: spacing.xl },
    message: { marginBottom: spacing.sm },
}));
