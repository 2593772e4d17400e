import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { FieldFrame } from '../../../components/ui/FieldFrame';
import { Column, Row } from '../../../components/ui/Flex';
import { InputField } from '../../../components/ui/InputField';
import { Typography } from '../../../components/ui/Typography';
import { joinDetails } from '../../../utils/text';
import { PART_CRITERIA, type PartRow } from '../measure';
import { PART_LEVELS } from '../measureCatalogue';
import { describePartRow } from '../measureDescription';
import { EarlierValue } from './EarlierValue';
import { hasPartEntry } from './partForm';
import { ToggleDisc } from './ToggleDisc';

interface PartRegionFieldProps {
    row: PartRow;
    earlierRow: PartRow | undefined;
    onChange: (row: PartRow) => void;
}

/** The result is in the order of `options`. */
function toggleOption<Option>(
    options: readonly Option[],
    selection: readonly Option[],
    toggledOption: Option,
): Option[] {
    return options.filter((option) => selection.includes(option) !== (option === toggledOption));
}

export function PartRegionField({ row, earlierRow, onChange }: PartRegionFieldProps): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'part' });
    const region = t(`regions.${row.region}`);
    const levelOptions = PART_LEVELS[row.region];
    const earlierText = earlierRow && describePartRow(earlierRow);

    const levelChips = levelOptions.map((level) => (
        <Chip
            key={level}
            role="checkbox"
            label={level}
            isSelected={row.levels.includes(level)}
            onPress={() =>
                onChange({ ...row, levels: toggleOption(levelOptions, row.levels, level) })
            }
        />
    ));

    return (
        <Column style={styles.region}>
            <Row justify="space-between" wraps style={styles.gridRow}>
                <Typography variant="bodyStrong">{region}</Typography>
                <Row style={styles.criteria}>
                    {PART_CRITERIA.map((criterion) => (
                        <ToggleDisc
                            key={criterion}
                            role="checkbox"
                            label={criterion}
                            accessibilityLabel={`${region}, ${t(`criteria.${criterion}`)}`}
                            isSelected={row.criteria.includes(criterion)}
                            onPress={() =>
                                onChange({
                                    ...row,
                                    criteria: toggleOption(PART_CRITERIA, row.criteria, criterion),
                                })
                            }
                        />
                    ))}
                </Row>
            </Row>
            <EarlierValue
                value={earlierText && joinDetails([earlierText.value, earlierText.detail])}
            />
            {hasPartEntry(row) && (
                <Column gap="sm" style={styles.region}>
                    {levelOptions.length > 0 && (
                        <FieldFrame label={t('levels')}>
                            <ChipGroup accessibilityLabel={t('regionLevels', { region })}>
                                {levelChips}
                            </ChipGroup>
                        </FieldFrame>
                    )}
                    <InputField
                        multiline
                        label={t('findings')}
                        accessibilityLabel={t('regionFindings', { region })}
                        placeholder={t('findingsPlaceholder')}
                        value={row.findings}
                        onChangeText={(findings) => onChange({ ...row, findings })}
                    />
                </Column>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    region: { paddingVertical: spacing.sm },
    gridRow: { marginRight: -spacing.sm },
    criteria: { marginLeft: 'auto' },
});
