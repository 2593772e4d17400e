import type { ReactNode } from 'react';

import type { ColorName } from '../../../designs/theme';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface StatusLabelProps {
    icon: IconName;
    color: ColorName;
    text: string;
}

export function StatusLabel({ icon, color, text }: StatusLabelProps): ReactNode {
    return (
        <Row gap="xs">
            <Icon name={icon} color={color} size="sm" />
            <Typography variant="captionMedium" color={color}>
                {text}
            </Typography>
        </Row>
    );
}
