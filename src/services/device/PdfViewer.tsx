import { lazy, Suspense, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '../../../designs/tokens';
import type { PdfViewerProps } from '../documentServices';

const Pdf = lazy(() => import('react-native-pdf'));

const FIT_WIDTH_POLICY = 0;
const MAX_ZOOM_SCALE = 5;
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password.';

export function PdfViewer({
    uri,
    password,
    onLoad,
    onPageChange,
    onError,
}: PdfViewerProps): ReactNode {
    return (
        <Suspense fallback={<ActivityIndicator style={styles.viewer} />}>
            <Pdf
                // The iOS view reads the password only when its path changes.
                key={password}
                source={{ uri }}
                password={password}
                fitPolicy={FIT_WIDTH_POLICY}
                maxScale={MAX_ZOOM_SCALE}
                spacing={spacing.md}
                renderActivityIndicator={() => <ActivityIndicator />}
                onLoadComplete={(pageCount) => onLoad(pageCount)}
                onPageChanged={(pageNumber) => onPageChange?.(pageNumber)}
                onError={({ message }) =>
                    onError(message === PASSWORD_ERROR_MESSAGE ? 'passwordRequired' : 'unreadable')
                }
                style={styles.viewer}
            />
        </Suspense>
    );
}

const styles = StyleSheet.create({
    viewer: { flex: 1, backgroundColor: 'transparent' },
});
