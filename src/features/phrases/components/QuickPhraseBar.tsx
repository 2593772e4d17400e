import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../../../designs/tokens';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Row } from '../../../components/ui/Flex';
import { IconButton } from '../../../components/ui/IconButton';
import { useQuickPhrases } from '../usePhrases';

const MAX_LABEL_LENGTH = 36;

interface QuickPhraseBarProps {
    onSelect: (phrase: string) => void;
    onDismiss: () => void;
}

function truncateLabel(phrase: string): string {
    const characters = [...phrase.replace(/\s+/g, ' ')];
    const label = characters.slice(0, MAX_LABEL_LENGTH).join('');
    return characters.length > MAX_LABEL_LENGTH ? `${label}…` : label;
}

export function QuickPhraseBar({ onSelect, onDismiss }: QuickPhraseBarProps): ReactNode {
    const { t } = useTranslation('phrases', { keyPrefix: 'quickPhrases' });
    const { data: phrases = [] } = useQuickPhrases();
    return (
        <Row>
            <View style={styles.phrases}>
                <ChipGroup isScrollable accessibilityLabel={t('title')}>
                    {phrases.map(({ id, text }) => (
                        <Chip
                            key={id}
                            label={truncateLabel(text)}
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

// The padding cancels the negative margin of a scrollable ChipGroup.
const styles = StyleSheet.create({ phrases: { flex: 1, paddingRight: layout.gutter } });
