import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Flex';
import { Separator } from '../../../components/ui/Separator';
import { Typography } from '../../../components/ui/Typography';
import type { RecordCounts } from '../recordCounts';

const COUNT_KEYS = ['clientCount', 'noteCount', 'fileCount'] as const;

interface BackupSummaryCardProps {
    label: string;
    accessory?: ReactNode;
    title: string;
    description?: string;
    countsLabel: string;
    counts: RecordCounts;
}

export function BackupSummaryCard({
    label,
    accessory,
    title,
    description,
    countsLabel,
    counts,
}: BackupSummaryCardProps): ReactNode {
    const { t, i18n } = useTranslation('backup');
    return (
        <Card label={label} accessory={accessory} gap="md">
            <Column gap="xs">
                <Typography variant="heading">{title}</Typography>
                {description !== undefined && (
                    <Typography variant="caption" color="textSecondary">
                        {description}
                    </Typography>
                )}
            </Column>
            <Separator />
            <Typography variant="label" color="textSecondary">
                {countsLabel}
            </Typography>
            <Row gap="sm" align="flex-start">
                {COUNT_KEYS.map((key) => (
                    <Column accessible key={key} flex={1}>
                        <Typography variant="number" numberOfLines={1} adjustsFontSizeToFit>
                            {counts[key].toLocaleString(i18n.language)}
                        </Typography>
                        <Typography variant="caption" color="textSecondary">
                            {t(`counts.${key}`, { count: counts[key] })}
                        </Typography>
                    </Column>
                ))}
            </Row>
        </Card>
    );
}
