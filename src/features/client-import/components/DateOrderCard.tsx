import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { OptionList } from '../../../components/ui/OptionList';
import { Typography } from '../../../components/ui/Typography';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { DATE_ORDERS, parseDateCandidates, type DateOrder } from '../importedDate';

interface DateOrderCardProps {
    exampleText: string;
    value: DateOrder | null;
    onChange: (order: DateOrder) => void;
}

export function DateOrderCard({ exampleText, value, onChange }: DateOrderCardProps): ReactNode {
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
        <Card label={t('title')}>
            <Typography>{t('question', { text: exampleText })}</Typography>
            <OptionList
                accessibilityLabel={t('title')}
                options={options}
                value={value ?? undefined}
                onChange={onChange}
            />
        </Card>
    );
}
