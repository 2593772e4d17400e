import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout, spacing } from '../../../../designs/tokens';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Row } from '../../../components/ui/Flex';
import { IconButton } from '../../../components/ui/IconButton';
import { createStyleHook } from '../../../components/ui/useTheme';
import { truncateText } from '../../../utils/text';
import { useQuickPhrases } from '../usePhrases';

const MAX_LABEL_LENGTH = 36;

interface QuickPhraseBarProps {
    onSelect: (phrase: string) => void;
    onDismiss: () => void;
    /** Removes the footer's padding between the bar and the keyboard. */
    isLastInFooter: boolean;
}

export function QuickPhraseBar({
    onSelect,
    onDismiss,
    isLastInFooter,
}: QuickPhraseBarProps): ReactNode {
    const { t } = useTranslation('phrases', { keyPrefix: 'quickPhrases' });
    const styles = useStyles();
    const { data: phrases = [] } = useQuickPhrases();
    return (
        <Row style={[styles.bar, isLastInFooter && styles.lastInFooter]}>
            <View style={styles.phrases}>
                <ChipGroup isScrollable accessibilityLabel={t('title')}>
                    {phrases.map(({ id, text }) => (
                        <Chip
                            key={id}
                            label={truncateText(text.replace(/\s+/g, ' '), MAX_LABEL_LENGTH)}
                            accessibilityLabel={text}
                            onPress={() => onSelect(text)}
                        />
                    ))}
                </ChipGroup>
            </View>
            <IconButton
                variant="plain"
                icon="chevron-down"
                accessibilityLabel={t('hideKeyboard')}
                onPress={onDismiss}
            />
        </Row>
    );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
    bar: {
        marginHorizontal: -layout.gutter,
        paddingVertical: spacing.xs,
        backgroundColor: colors.card,
        boxShadow: shadows.card,
    },
    lastInFooter: { marginBottom: -spacing.lg },
    // The padding cancels the negative margin of a scrollable ChipGroup.
    phrases: {
        flex: 1,
        paddingHorizontal: layout.gutter,
        borderRightWidth: 1,
        borderColor: colors.track,
    },
}));
