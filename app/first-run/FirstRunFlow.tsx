import { useState, type ReactNode } from 'react';

import { SetupSteps } from './SetupSteps';
import { WelcomeScreen } from './WelcomeScreen';

export function FirstRunFlow(): ReactNode {
    const [stage, setStage] = useState<'welcome' | 'setup'>('welcome');
    if (stage === 'setup') {
        return <SetupSteps onExit={() => setStage('welcome')} />;
    }
    return <WelcomeScreen onStart={() => setStage('setup')} />;
}
