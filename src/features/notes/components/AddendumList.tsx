import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { Typography } from '../../../components/ui/Typography';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { Addendum } from '../note';

export function AddendumList({ addenda }: { addenda: Addendum[] }): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'addendum' });
    const formatter = useDateFormatter();
    return addenda.map(({ id, kind, text, authorName, createdAt, utcOffsetMinutes }) => (
        <Card key={id} label={t(`${kind}.label`)}>
            <Typography selectable>{text}</Typography>
            <Typography variant="caption" color="textSecondary">
                {`${authorName}\n${formatter.formatDateTimeWithOffset(createdAt, utcOffsetMinutes)}`}
            </Typography>
        </Card>
    ));
}
