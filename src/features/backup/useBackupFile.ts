import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedDocument } from '../../services/media';
import type { Services } from '../../services/services';
import { useServices } from '../../services/ServicesContext';
import { getErrorMessage } from '../../utils/errorMessage';
import { cleanUpFiles } from '../file-storage/cleanUpFiles';
import { readKeyParameters } from './format/frameReader';

export interface BackupFileSelection {
    file: PickedDocument | null;
    /** Why the latest pick was rejected. */
    errorMessage: string | null;
    /** The picker copies the file before it resolves, which is slow for a large backup. */
    isPicking: boolean;
    pickFile: () => void;
}

async function pickBackupFile(services: Services): Promise<PickedDocument | null> {
    // Providers report unreliable MIME types for a custom extension, so the header decides.
    const file = await services.documentPicker.pickDocument(['*/*']);
    if (file === null) {
        return null;
    }
    try {
        await readKeyParameters(services, file.uri);
        return file;
    } catch (error) {
        await services.fileStore.deleteFile(file.uri);
        throw error;
    }
}

/** Owns the picker's copy of a backup, and deletes it when it is replaced or on unmount. */
export function useBackupFile(): BackupFileSelection {
    const { t } = useTranslation('backup');
    const services = useServices();
    const [file, setFile] = useState<PickedDocument | null>(null);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const [isPicking, setIsPicking] = useState(false);

    // iOS names its copy after the original, so a second pick can return the same URI.
    const uri = file?.uri;
    useEffect(() => {
        if (uri === undefined) {
            return;
        }
        return () => void cleanUpFiles(services, [uri]);
    }, [uri, services]);

    async function updateSelection(): Promise<void> {
        setIsPicking(true);
        try {
            setFile((await pickBackupFile(services)) ?? file);
            setErrorMessage(null);
        } catch (error) {
            setFile(null);
            setErrorMessage(getErrorMessage(error, t('restore.openFailed')));
        }
        setIsPicking(false);
    }

    return { file, errorMessage, isPicking, pickFile: () => void updateSelection() };
}
