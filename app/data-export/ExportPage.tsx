import { useState, type ReactNode } from 'react';

import type { ExportResult } from '../../src/features/data-export/exportData';
import { AuthenticationGate } from '../lock/AuthenticationGate';
import { useBackAction } from '../navigation/useBackAction';
import { ExportOptionsStep } from './ExportOptionsStep';
import { ExportReadyStep } from './ExportReadyStep';

function ExportSteps(): ReactNode {
    const [result, setResult] = useState<ExportResult | null>(null);
    return result === null ? (
        <ExportOptionsStep onExported={setResult} />
    ) : (
        <ExportReadyStep result={result} onDone={() => setResult(null)} />
    );
}

export function ExportPage(): ReactNode {
    return (
        <AuthenticationGate onBack={useBackAction()}>
            <ExportSteps />
        </AuthenticationGate>
    );
}
