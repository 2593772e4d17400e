import {
    getPendingResultAsync,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
    type ImagePickerResult,
} from 'expo-image-picker';

import type { ImagePicker, ImagePickResult } from '../media';

function toPickResult(result: ImagePickerResult): ImagePickResult {
    return result.canceled
        ? { status: 'cancelled' }
        : { status: 'picked', uris: result.assets.map((asset) => asset.uri) };
}

export const imagePicker: ImagePicker = {
    async pickImages({ source, allowsMultiple }) {
        // The system photo picker requires no permission.
        if (source === 'library') {
            return toPickResult(
                await launchImageLibraryAsync({
                    mediaTypes: 'images',
                    allowsMultipleSelection: allowsMultiple,
                }),
            );
        }
        const permission = await requestCameraPermissionsAsync();
        if (!permission.granted) {
            return { status: 'denied' };
        }
        return toPickResult(await launchCameraAsync({ mediaTypes: 'images' }));
    },

    async getPendingImageUris() {
        const result = await getPendingResultAsync();
        const assets = result !== null && 'assets' in result ? result.assets : null;
        return assets?.map((asset) => asset.uri) ?? [];
    },
};
