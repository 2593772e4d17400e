import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { Column, Row } from '../../../components/ui/Flex';
import { HelpText } from '../../../components/ui/HelpText';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Typography } from '../../../components/ui/Typography';
import { ScoreSummary } from '../components/ScoreSummary';
import { describeLefsScore, listLefsItemLabels } from '../measureDescription';
import { calculateLefsScore, LEFS_MAX_ANSWER } from '../scoring';
import { EarlierValue } from './EarlierValue';
import type { MeasureFieldsProps, MeasureFormProps } from './measureForm';
import { ScaleInput } from './ScaleInput';

export function LefsFields({ form, earlierData }: MeasureFieldsProps<'LEFS'>): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'lefs' });
    return (
        <>
            <HelpText text={t('instructions')} />
            <RowGroup>
                {listLefsItemLabels().map((label, index) => (
                    <Column key={label} gap="xs" style={styles.item}>
                        <Row justify="space-between" gap="sm" wraps>
                            <Typography variant="bodyMedium">{label}</Typography>
                            <EarlierValue value={earlierData.at(-1)?.answers[index]} />
                        </Row>
                        <Controller
                            control={form.control}
                            name={`answers.${index}`}
                            render={({ field: { value, onChange } }) => (
                                <ScaleInput
                                    accessibilityLabel={label}
                                    maxValue={LEFS_MAX_ANSWER}
                                    value={value}
                                    onChange={onChange}
                                />
                            )}
                        />
                    </Column>
                ))}
            </RowGroup>
            <HelpText text={t('citation')} />
        </>
    );
}

export function LefsScore({ form }: MeasureFormProps<'LEFS'>): ReactNode {
    const answers = useWatch({ control: form.control, name: 'answers' });
    return (
        <ScoreSummary isCompact score={describeLefsScore(calculateLefsScore(answers), answers)} />
    );
}

const styles = StyleSheet.create({ item: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
