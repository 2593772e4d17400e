import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Row } from '../../../components/ui/Flex';
import { Sheet } from '../../../components/ui/Sheet';
import { Typography } from '../../../components/ui/Typography';
import type { ChipGroupName } from '../../../database/tables/notes';
import { ensureChip } from '../chipRepository';
import { useChips } from '../usePhrases';
import { ChipForm } from './ChipForm';

interface ChipSelectorProps {
    groupName: ChipGroupName;
    selectedLabels: string[];
    onChange: (selectedLabels: string[]) => void;
}

/** Lists the chips that were selected at mount first. Later taps do not reorder the row. */
export function ChipSelector({
    groupName,
    selectedLabels,
    onChange,
}: ChipSelectorProps): ReactNode {
    const { t } = useTranslation('phrases', { keyPrefix: 'chips' });
    const { data: chips = [] } = useChips();
    const [initialLabels] = useState(selectedLabels);
    const [isExpanded, setIsExpanded] = useState(false);
    const [isAdding, setIsAdding] = useState(false);

    const groupLabels = chips
        .filter((chip) => chip.groupName === groupName)
        .map((chip) => chip.label);
    const labels = [...new Set([...initialLabels, ...groupLabels, ...selectedLabels])];
    const title = t(`${groupName}.title`);
    const toggleLabel = t(isExpanded ? 'showFewer' : 'showAll');

    function setLabelSelected(label: string, isSelected: boolean): void {
        const otherLabels = selectedLabels.filter((selectedLabel) => selectedLabel !== label);
        onChange(isSelected ? [...otherLabels, label] : otherLabels);
    }

    return (
        <View>
            <Row justify="space-between" gap="sm" style={styles.header}>
                <Typography role="heading" variant="label" color="textSecondary">
                    {title}
                </Typography>
                <Button
                    variant="link"
                    isCompact
                    label={toggleLabel}
                    accessibilityLabel={`${toggleLabel}, ${title}`}
                    onPress={() => setIsExpanded(!isExpanded)}
                />
            </Row>
            <ChipGroup isScrollable={!isExpanded} accessibilityLabel={title}>
                {labels.map((label) => (
                    <Chip
                        key={label}
                        role="checkbox"
                        label={label}
                        isSelected={selectedLabels.includes(label)}
                        onPress={() => setLabelSelected(label, !selectedLabels.includes(label))}
                    />
                ))}
                <Chip icon="add" label={t(`${groupName}.add`)} onPress={() => setIsAdding(true)} />
            </ChipGroup>
            {isAdding && (
                <Sheet title={t(`${groupName}.add`)} onClose={() => setIsAdding(false)}>
                    <ChipForm
                        saveValues={(context, { label }) =>
                            ensureChip(context, { groupName, label })
                        }
                        onSaved={(label) => {
                            setIsAdding(false);
                            setLabelSelected(label, true);
                        }}
                    />
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { marginTop: -spacing.sm, marginBottom: -spacing.sm, paddingHorizontal: spacing.lg },
});
