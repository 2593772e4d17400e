import { useState, type ReactNode } from 'react';

import { getClient } from '../../src/features/clients/clientRepository';
import { isSignedResponse } from '../../src/features/forms/formResponse';
import type { KioskSession } from '../../src/features/forms/kioskSession';
import { listResponsesById } from '../../src/features/forms/responseRepository';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { HandBackScreen, type KioskOutcome } from './HandBackScreen';
import { HandOverScreen } from './HandOverScreen';
import { KioskSteps } from './KioskSteps';

interface KioskFlowProps {
    session: KioskSession;
    onExitRequest: () => void;
}

export function KioskFlow({ session, onExitRequest }: KioskFlowProps): ReactNode {
    const [hasStarted, setHasStarted] = useState(false);
    const [outcome, setOutcome] = useState<KioskOutcome | null>(null);
    const { data, isPending } = useDataQuery(['kioskResponses', session], async (context) => ({
        client: await getClient(context, session.clientId),
        responses: await listResponsesById(context, session.responseIds),
    }));

    if (isPending) {
        return null;
    }
    if (data === undefined || data.responses.length === 0) {
        return <HandBackScreen outcome="failed" onExitRequest={onExitRequest} />;
    }
    const { client, responses } = data;
    // After a restart, only the stored responses show that the client has already signed.
    if (outcome !== null || responses.some(isSignedResponse)) {
        return <HandBackScreen outcome={outcome ?? 'signed'} onExitRequest={onExitRequest} />;
    }
    const screenProps = { client, drafts: responses, onExitRequest };
    return hasStarted ? (
        <KioskSteps {...screenProps} onFinished={setOutcome} />
    ) : (
        <HandOverScreen {...screenProps} onStart={() => setHasStarted(true)} />
    );
}
