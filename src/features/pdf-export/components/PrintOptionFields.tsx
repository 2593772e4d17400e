import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { getDefaultSections, type PrintOptions } from '../printOptions';
import type { PrintSource } from '../printSource';
import type { RecordContentCounts } from '../recordContents';
import { DateRangeCard } from './DateRangeCard';
import { LayoutCard } from './LayoutCard';
import { PasswordCard } from './PasswordCard';
import { ScopeOptions } from './ScopeOptions';
import { SectionSwitches } from './SectionSwitches';

interface PrintOptionFieldsProps {
    form: UseFormReturn<PrintOptions>;
    source: PrintSource | null;
    /** What the selected date range, or else the full record, contains. */
    counts: RecordContentCounts;
}

export function PrintOptionFields({ form, source, counts }: PrintOptionFieldsProps): ReactNode {
    const [scope, range, layout, includedSections] = useWatch({
        control: form.control,
        name: ['scope', 'range', 'layout', 'includedSections'],
    });
    const isRecord = scope !== 'source';

    function changeScope(nextScope: PrintOptions['scope']): void {
        if (nextScope !== scope) {
            form.setValue('scope', nextScope);
            form.setValue('includedSections', getDefaultSections(nextScope));
        }
    }

    return (
        <>
            <ScopeOptions source={source} value={scope} onChange={changeScope} />
            {scope === 'dateRange' && (
                <DateRangeCard
                    range={range}
                    noteCount={counts.visits}
                    onChange={(value) => form.setValue('range', value)}
                />
            )}
            {(isRecord || source?.type === 'note') && (
                <LayoutCard value={layout} onChange={(value) => form.setValue('layout', value)} />
            )}
            <PasswordCard form={form} />
            {isRecord && (
                <SectionSwitches
                    counts={counts}
                    value={includedSections}
                    onChange={(value) => form.setValue('includedSections', value)}
                />
            )}
        </>
    );
}
