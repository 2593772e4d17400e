import type { ReactNode } from 'react';

import { Column, Row } from './Flex';
import { TickBar } from './TickBar';
import { Typography } from './Typography';

interface ProgressMeterProps {
    accessibilityLabel: string;
    /** From 0 to 1. */
    fraction: number;
    /** Defaults to the percentage. */
    valueText?: string;
}

export function ProgressMeter({
    accessibilityLabel,
    fraction,
    valueText,
}: ProgressMeterProps): ReactNode {
    const percentage = Math.round(fraction * 100);
    return (
        <Row
            accessible
            role="progressbar"
            aria-label={accessibilityLabel}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            aria-valuetext={valueText}
            gap="md"
        >
            <Column flex={1}>
                <TickBar fraction={fraction} />
            </Column>
            <Typography variant="caption" color="textSecondary">
                {valueText ?? `${percentage}%`}
            </Typography>
        </Row>
    );
}
