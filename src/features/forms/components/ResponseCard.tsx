import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { Separator } from '../../../components/ui/Separator';
import { Typography } from '../../../components/ui/Typography';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { ResponseListItem } from '../responseListRepository';
import { StatusLine, type StatusLineProps } from './StatusLine';

function getStatus({
    signedAt,
    withdrawalDate,
}: ResponseListItem): 'draft' | 'signed' | 'withdrawn' {
    if (signedAt === null) {
        return 'draft';
    }
    return withdrawalDate === null ? 'signed' : 'withdrawn';
}

interface ResponseCardProps {
    response: ResponseListItem;
    onPress: () => void;
}

export function ResponseCard({ response, onPress }: ResponseCardProps): ReactNode {
    const { t } = useTranslation('forms');
    const { title, flagCount, unreviewedFlagCount } = response;
    const date = useDateFormatter().formatDate(response.signedAt ?? response.createdAt);
    const status = getStatus(response);
    const statusText = t(`statuses.${status}`);
    const flagLine: StatusLineProps =
        unreviewedFlagCount > 0
            ? { status: 'flagged', text: t('flags.unreviewed', { count: unreviewedFlagCount }) }
            : { status: 'reviewed', text: t('flags.reviewed', { count: flagCount }) };

    return (
        <Card
            label={date}
            accessory={<StatusLine status={status} text={statusText} />}
            accessibilityLabel={[title, statusText, date, flagCount > 0 && flagLine.text]
                .filter(Boolean)
                .join(', ')}
            onPress={onPress}
        >
            <Typography variant="bodyStrong">{title}</Typography>
            {flagCount > 0 && (
                <>
                    <Separator />
                    <StatusLine {...flagLine} />
                </>
            )}
        </Card>
    );
}
