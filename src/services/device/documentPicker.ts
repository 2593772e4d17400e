import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../media';

export const documentPicker: DocumentPicker = {
    async pickDocument(mimeTypes) {
        const result = await getDocumentAsync({
            type: mimeTypes,
            // iOS already imports a copy; a second one would leave the first undeletable.
            copyToCacheDirectory: Platform.OS !== 'ios',
        });
        const asset = result.assets?.[0];
        return asset ? { uri: asset.uri, fileName: asset.name } : null;
    },
};
