import type { ReactNode } from 'react';

import { Column, Row } from '../../../components/ui/Flex';
import { Typography } from '../../../components/ui/Typography';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { Timestamp } from '../../../utils/dates';

/** Widths that align the names beside one-digit and two-digit hours. */
const MIN_WIDTHS = { small: 44, large: 78, largeWithMeridiem: 100 };

interface StartTimeProps {
    start: Timestamp;
    size: 'small' | 'large';
}

/** A time whose AM or PM is set smaller than its digits. */
export function StartTime({ start, size }: StartTimeProps): ReactNode {
    const [digits, meridiem] = useDateFormatter().formatTime(start).split(' ');
    const meridiemText = meridiem !== undefined && (
        <Typography variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {meridiem}
        </Typography>
    );

    if (size === 'small') {
        return (
            <Column style={{ minWidth: MIN_WIDTHS.small }}>
                <Typography variant="bodyStrong" maxFontSizeMultiplier={1.4}>
                    {digits}
                </Typography>
                {meridiemText}
            </Column>
        );
    }
    const minWidth = meridiem === undefined ? MIN_WIDTHS.large : MIN_WIDTHS.largeWithMeridiem;
    return (
        <Row align="baseline" gap="xs" style={{ minWidth }}>
            <Typography variant="number" maxFontSizeMultiplier={1.2}>
                {digits}
            </Typography>
            {meridiemText}
        </Row>
    );
}
