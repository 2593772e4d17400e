import type { ReactNode } from 'react';

import { Card } from './Card';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface NoticeCardProps {
    icon: IconName;
    title: string;
    body: string;
}

export function NoticeCard({ icon, title, body }: NoticeCardProps): ReactNode {
    return (
        <Card>
            <Row gap="sm">
                <Icon name={icon} color="accentText" size="lg" />
                <Typography role="heading" variant="bodyStrong">
                    {title}
                </Typography>
            </Row>
            <Typography color="textSecondary">{body}</Typography>
        </Card>
    );
}
