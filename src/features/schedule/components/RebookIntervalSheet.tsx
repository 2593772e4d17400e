import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { FormInput } from '../../../components/ui/FormInput';
import { HelpText } from '../../../components/ui/HelpText';
import { Sheet } from '../../../components/ui/Sheet';
import { useUnsavedInput } from '../../../hooks/useUnsavedInput';
import { MAX_REBOOK_DAYS } from '../../clients/clientFormSchema';
import { createIntegerTextSchema } from '../appointmentFormSchema';
import { DAYS_PER_WEEK } from '../scheduleDates';

const WEEK_COUNTS = [1, 2, 3, 4, 6, 8];

const intervalFormSchema = z.object({ intervalDays: createIntegerTextSchema(1, MAX_REBOOK_DAYS) });

interface IntervalFormProps {
    onSelect: (intervalDays: number) => void;
}

function IntervalForm({ onSelect }: IntervalFormProps): ReactNode {
    const { t } = useTranslation('schedule');
    const form = useForm({
        resolver: zodResolver(intervalFormSchema),
        defaultValues: { intervalDays: '' },
    });
    useUnsavedInput(form.formState.isDirty);
    const submitForm = form.handleSubmit(({ intervalDays }) => onSelect(intervalDays));

    return (
        <>
            <Card gap="md">
                <ChipGroup accessibilityLabel={t('rebook.commonIntervals')}>
                    {WEEK_COUNTS.map((count) => (
                        <Chip
                            key={count}
                            label={t('rebook.weeks', { count })}
                            onPress={() => onSelect(count * DAYS_PER_WEEK)}
                        />
                    ))}
                </ChipGroup>
                <FormInput
                    form={form}
                    name="intervalDays"
                    label={t('rebook.customInterval')}
                    inputMode="numeric"
                />
            </Card>
            <HelpText text={t('rebook.intervalHelp')} />
            <Button label={t('actions.rebook')} onPress={() => void submitForm()} />
        </>
    );
}

interface RebookIntervalSheetProps extends IntervalFormProps {
    onClose: () => void;
}

export function RebookIntervalSheet({ onSelect, onClose }: RebookIntervalSheetProps): ReactNode {
    const { t } = useTranslation('schedule');
    return (
        <Sheet title={t('rebook.intervalTitle')} onClose={onClose}>
            <IntervalForm
                onSelect={(intervalDays) => {
                    onClose();
                    onSelect(intervalDays);
                }}
            />
        </Sheet>
    );
}
