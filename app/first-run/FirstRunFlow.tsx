import { useState, type ReactNode } from 'react';

import { useDataContext } from '../../src/hooks/useDataContext';
import { RestoreFlow } from '../backup/RestoreFlow';
import { SetupSteps } from './SetupSteps';
import { WelcomeScreen } from './WelcomeScreen';

export function FirstRunFlow(): ReactNode {
    const context = useDataContext();
    const [stage, setStage] = useState<'welcome' | 'setup' | 'restore'>('welcome');
    const showWelcome = (): void => setStage('welcome');

    if (stage === 'setup') {
        return <SetupSteps onExit={showWelcome} />;
    }
    if (stage === 'restore') {
        return <RestoreFlow origin={{ screen: 'firstRun', context }} onBack={showWelcome} />;
    }
    return (
        <WelcomeScreen onStart={() => setStage('setup')} onRestore={() => setStage('restore')} />
    );
}
