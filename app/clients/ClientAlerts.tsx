import type { ReactNode } from 'react';

import { Banner } from '../../src/components/ui/Banner';

interface ClientAlertsProps {
    clientId: string;
    alert: string | null;
}

/** What to know before treating a client. Shown in the client file, Today and the note editor. */
export function ClientAlerts({ alert }: ClientAlertsProps): ReactNode {
    return alert !== null && <Banner message={alert} />;
}
