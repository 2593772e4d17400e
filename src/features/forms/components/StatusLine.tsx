import type { ReactNode } from 'react';

import { Row } from '../../../components/ui/Flex';
import { Icon } from '../../../components/ui/Icon';
import { Typography } from '../../../components/ui/Typography';

const STATUS_STYLES = {
    draft: { icon: 'time-outline', color: 'warningText' },
    signed: { icon: 'lock-closed-outline', color: 'successText' },
    withdrawn: { icon: 'close-circle-outline', color: 'dangerText' },
    flagged: { icon: 'flag', color: 'accentText' },
    reviewed: { icon: 'checkmark-circle-outline', color: 'successText' },
} as const;

export interface StatusLineProps {
    status: keyof typeof STATUS_STYLES;
    text: string;
}

export function StatusLine({ status, text }: StatusLineProps): ReactNode {
    const { icon, color } = STATUS_STYLES[status];
    return (
        <Row gap="xs">
            <Icon name={icon} color={color} size="sm" />
            <Typography variant="captionStrong" color={color}>
                {text}
            </Typography>
        </Row>
    );
}
