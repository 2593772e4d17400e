import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import { OptionList } from '../../../components/ui/OptionList';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { DATE_ORDERS, parseDateCandidates, type DateOrder } from '../importedDate';

interface DateOrderQuestionProps {
    exampleText: string;
    value: DateOrder | null;
    onChange: (order: DateOrder) => void;
}

export function DateOrderQuestion({
    exampleText,
    value,
    onChange,
}: DateOrderQuestionProps): ReactNode {
    const { t } = useTranslation('clientImport', { keyPrefix: 'dates' });
    const formatter = useDateFormatter();
    const candidates = parseDateCandidates(exampleText, useToday());
    const options = DATE_ORDERS.map((order) => ({
        value: order,
        label: t(order),
        description:
            candidates[order] === null ? undefined : formatter.formatDate(candidates[order]),
    }));
    return (
        <>
            <Banner
                tone={value === null ? 'warning' : 'neutral'}
                icon="calendar-clear-outline"
                message={t('question', { text: exampleText })}
            />
            <OptionList
                accessibilityLabel={t('title')}
                options={options}
                value={value ?? undefined}
                onChange={onChange}
            />
        </>
    );
}
