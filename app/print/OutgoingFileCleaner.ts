import { useEffect } from 'react';

import { deleteExpiredOutgoingFiles } from '../../src/features/file-storage/temporaryFiles';
import { useCurrentMinute } from '../../src/hooks/useCurrentTime';
import { useServices } from '../../src/services/ServicesContext';

export function OutgoingFileCleaner(): null {
    const services = useServices();
    const currentMinute = useCurrentMinute();
    useEffect(() => {
        deleteExpiredOutgoingFiles(services).catch((error: unknown) =>
            services.crashReporter.capture(error),
        );
    }, [currentMinute, services]);
    return null;
}
