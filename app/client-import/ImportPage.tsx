import { useState, type ReactNode } from 'react';

import type { ImportPlan } from '../../src/features/client-import/importPlan';
import type { ImportFile } from '../../src/features/client-import/readImportFile';
import { ImportFileStep } from './ImportFileStep';
import { ImportResultStep } from './ImportResultStep';
import { ImportReviewStep } from './ImportReviewStep';

type ImportStep =
    { name: 'file' } | { name: 'review'; file: ImportFile } | { name: 'result'; plan: ImportPlan };

export function ImportPage(): ReactNode {
    const [step, setStep] = useState<ImportStep>({ name: 'file' });
    const restartImport = (): void => setStep({ name: 'file' });

    switch (step.name) {
        case 'file':
            return <ImportFileStep onRead={(file) => setStep({ name: 'review', file })} />;
        case 'review':
            return (
                <ImportReviewStep
                    file={step.file}
                    onImported={(plan) => setStep({ name: 'result', plan })}
                    onRestart={restartImport}
                />
            );
        case 'result':
            return <ImportResultStep plan={step.plan} onRestart={restartImport} />;
    }
}
