import type { ReactNode } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { FieldError } from '../../../components/ui/FieldFrame';
import { Column, Row } from '../../../components/ui/Flex';
import { FormInput } from '../../../components/ui/FormInput';
import { HelpText } from '../../../components/ui/HelpText';
import { TickSlider } from '../../../components/ui/TickSlider';
import { Typography } from '../../../components/ui/Typography';
import { normalizeSearchText } from '../../../utils/searchText';
import { ScoreSummary } from '../components/ScoreSummary';
import { describePsfsScore } from '../measureDescription';
import { getActivitySetKey } from '../observations';
import { calculatePsfsScore, PSFS_MAX_ACTIVITY_COUNT, PSFS_MAX_RATING } from '../scoring';
import { EarlierValue } from './EarlierValue';
import { ItemCard } from './ItemCard';
import type { MeasureFieldsProps, MeasureFormProps } from './measureForm';
import { BLANK_PSFS_ITEM, toPsfsRows } from './psfsForm';

function RatingField({
    form,
    earlierData,
    itemIndex,
}: MeasureFieldsProps<'PSFS'> & { itemIndex: number }): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'psfs' });
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control: form.control, name: `items.${itemIndex}.rating` });
    const activity = useWatch({ control: form.control, name: `items.${itemIndex}.activity` });
    const activityKey = normalizeSearchText(activity);
    const earlierRow = earlierData
        .flatMap((data) => data.rows)
        .findLast((row) => normalizeSearchText(row.activity) === activityKey);

    return (
        <Column>
            <TickSlider
                accessibilityLabel={t('rating', { activityNumber: itemIndex + 1 })}
                maxValue={PSFS_MAX_RATING}
                value={value}
                onChange={onChange}
            />
            <Row justify="space-between" gap="sm" wraps>
                <Typography variant="footnote" color="textSecondary">
                    {t('ratingScale')}
                </Typography>
                <EarlierValue value={earlierRow?.rating} />
            </Row>
            {error?.message !== undefined && <FieldError message={error.message} />}
        </Column>
    );
}

function ChangedActivitiesBanner({ form, earlierData }: MeasureFieldsProps<'PSFS'>): ReactNode {
    const { t } = useTranslation('measures');
    const items = useWatch({ control: form.control, name: 'items' });
    const namedItems = items.filter((item) => item.activity.trim() !== '');
    const previousRows = earlierData.at(-1)?.rows ?? namedItems;
    return (
        getActivitySetKey(previousRows) !== getActivitySetKey(namedItems) && (
            <Banner tone="neutral" message={t('psfs.activitiesChanged')} />
        )
    );
}

export function PsfsFields({ form, earlierData }: MeasureFieldsProps<'PSFS'>): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'psfs' });
    const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
    return (
        <>
            <HelpText text={t('instructions')} />
            {fields.map(({ id }, itemIndex) => {
                const title = t('activity', { activityNumber: itemIndex + 1 });
                return (
                    <ItemCard key={id} title={title} onRemove={() => remove(itemIndex)}>
                        <FormInput
                            form={form}
                            name={`items.${itemIndex}.activity`}
                            label={t('activityName')}
                            accessibilityLabel={title}
                            enterKeyHint="done"
                        />
                        <RatingField form={form} earlierData={earlierData} itemIndex={itemIndex} />
                    </ItemCard>
                );
            })}
            <ChangedActivitiesBanner form={form} earlierData={earlierData} />
            {fields.length < PSFS_MAX_ACTIVITY_COUNT && (
                <Button
                    variant="raised"
                    icon="add"
                    label={t('add')}
                    onPress={() => append(BLANK_PSFS_ITEM)}
                />
            )}
        </>
    );
}

export function PsfsScore({ form }: MeasureFormProps<'PSFS'>): ReactNode {
    const items = useWatch({ control: form.control, name: 'items' });
    const score = calculatePsfsScore(toPsfsRows({ items }).map((row) => row.rating));
    return score !== null && <ScoreSummary isCompact score={describePsfsScore(score)} />;
}
