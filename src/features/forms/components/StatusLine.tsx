import type { ReactNode } from 'react';

import { StatusLabel } from '../../../components/ui/StatusLabel';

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
    return <StatusLabel {...STATUS_STYLES[status]} text={text} />;
}
