import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '../../../components/ui/Flex';
import { Typography } from '../../../components/ui/Typography';
import type { MmtRow } from '../measure';
import { formatGrade, formatSide, formatSidedName } from '../measureFormatting';
import { isModifierAllowed, MMT_MAX_GRADE } from '../scoring';
import { EarlierValue } from './EarlierValue';
import type { GradeInput } from './mmtForm';
import { ScaleInput } from './ScaleInput';
import { ToggleDisc } from './ToggleDisc';

const MODIFIER_OPTIONS = [
    { modifier: 'minus', symbol: '−' },
    { modifier: 'plus', symbol: '+' },
] as const;

interface GradeFieldProps {
    muscle: string;
    earlierRow: MmtRow | undefined;
    value: GradeInput;
    onChange: (value: GradeInput) => void;
}

export function GradeField({ muscle, earlierRow, value, onChange }: GradeFieldProps): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'mmt' });
    const { side, grade, modifier } = value;
    const name = formatSidedName(muscle, side);

    function selectGrade(nextGrade: number | null): void {
        const nextModifier = isModifierAllowed(nextGrade, modifier) ? modifier : null;
        onChange({ side, grade: nextGrade, modifier: nextModifier });
    }

    return (
        <Column>
            <Row>
                <Row flex={1} gap="sm" align="baseline" wraps>
                    <Typography color="textSecondary">
                        {side === null ? t('grade') : formatSide(side)}
                    </Typography>
                    {grade !== null && (
                        <Typography variant="heading">
                            {formatGrade({ grade, modifier })}
                        </Typography>
                    )}
                    <EarlierValue value={earlierRow && formatGrade(earlierRow)} />
                </Row>
                {MODIFIER_OPTIONS.map((option) => {
                    const isSelected = option.modifier === modifier;
                    return (
                        <ToggleDisc
                            key={option.modifier}
                            role="checkbox"
                            label={option.symbol}
                            accessibilityLabel={t(`modifiers.${option.modifier}`, { name })}
                            isSelected={isSelected}
                            isDisabled={!isModifierAllowed(grade, option.modifier)}
                            onPress={() =>
                                onChange({
                                    ...value,
                                    modifier: isSelected ? null : option.modifier,
                                })
                            }
                        />
                    );
                })}
            </Row>
            <ScaleInput
                accessibilityLabel={name}
                maxValue={MMT_MAX_GRADE}
                value={grade}
                onChange={selectGrade}
            />
        </Column>
    );
}
