import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../media';

export const shareSheet: ShareSheet = {
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
