import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';
import type { LifecycleState } from '../services/system';

export function useLifecycleListener(listener: (state: LifecycleState) => void): void {
    const { appLifecycle } = useServices();
    const handleChange = useEffectEvent(listener);
    useEffect(() => appLifecycle.addListener((state) => handleChange(state)), [appLifecycle]);
}
