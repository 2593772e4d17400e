import type { ReactNode } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HelpText } from '../../../components/ui/HelpText';
import { OptionCard } from '../../../components/ui/OptionCard';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { EXTRASPINAL_REGIONS, PART_REGIONS, SPINAL_REGIONS, type PartRegion } from '../measure';
import type { MeasureFieldsProps, MeasureFormProps } from './measureForm';
import { hasPartEntry } from './partForm';
import { PartRegionField } from './PartRegionField';

function NoFindingsField({ form }: MeasureFormProps<'PART'>): ReactNode {
    const { t } = useTranslation('measures');
    const items = useWatch({ control: form.control, name: 'items' });
    const {
        field: { value, onChange },
    } = useController({ control: form.control, name: 'hasNoFindings' });
    return (
        !items.some(hasPartEntry) && (
            <OptionCard
                role="checkbox"
                label={t('part.noFindings')}
                isSelected={value}
                onPress={() => onChange(!value)}
            />
        )
    );
}

export function PartFields({ form, earlierData }: MeasureFieldsProps<'PART'>): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'part' });

    function renderRegion(region: PartRegion): ReactNode {
        const earlierRow = earlierData.at(-1)?.rows.find((row) => row.region === region);
        return (
            <Controller
                key={region}
                control={form.control}
                name={`items.${PART_REGIONS.indexOf(region)}`}
                render={({ field: { value, onChange } }) => (
                    <PartRegionField row={value} earlierRow={earlierRow} onChange={onChange} />
                )}
            />
        );
    }

    return (
        <>
            <HelpText text={t('legend')} />
            <SectionLabel text={t('spinal')} />
            <RowGroup>{SPINAL_REGIONS.map(renderRegion)}</RowGroup>
            <SectionLabel text={t('extraspinal')} />
            <RowGroup>{EXTRASPINAL_REGIONS.map(renderRegion)}</RowGroup>
            <NoFindingsField form={form} />
        </>
    );
}
