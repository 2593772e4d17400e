import type { TFunction } from 'i18next';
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

function buildFlagLine(
    { draftFlagCount, unreviewedFlagCount, flagCount }: ResponseListItem,
    t: TFunction<'forms'>,
): StatusLineProps | null {
    if (draftFlagCount > 0) {
        return { status: 'flagged', text: t('flags.inDraft', { count: draftFlagCount }) };
    }
    if (unreviewedFlagCount > 0) {
        return { status: 'flagged', text: t('flags.unreviewed', { count: unreviewedFlagCount }) };
    }
    return flagCount > 0
        ? { status: 'reviewed', text: t('flags.reviewed', { count: flagCount }) }
        : null;
}

interface ResponseCardProps {
    response: ResponseListItem;
    onPress: () => void;
}

export function ResponseCard({ response, onPress }: ResponseCardProps): ReactNode {
    const { t } = useTranslation('forms');
    const { title } = response;
    const date = useDateFormatter().formatDate(response.signedAt ?? response.createdAt);
    const status = getStatus(response);
    const statusText = t(`statuses.${status}`);
    const flagLine = buildFlagLine(response, t);

    return (
        <Card
            label={date}
            accessory={<StatusLine status={status} text={statusText} />}
            accessibilityLabel={[title, statusText, date, flagLine?.text]
                .filter(Boolean)
                .join(', ')}
            onPress={onPress}
        >
            <Typography variant="bodyStrong">{title}</Typography>
            {flagLine && (
                <>
                    <Separator />
                    <StatusLine {...flagLine} />
                </>
            )}
        </Card>
    );
}
