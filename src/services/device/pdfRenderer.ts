import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { PageSetup, PdfRenderer } from '../documentServices';
import { buildFontFaceRules, buildPageRule, insertStyleRules } from './printStyles';

const RENDER_TIMEOUT_MS = 120_000;
const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

// Concurrent renders can hang on Android.
const renderMutex = new Mutex();

async function renderInWebView(html: string, pageSetup: PageSetup): Promise<Uint8Array> {
    const fontRules = await buildFontFaceRules((uri) => new File(uri).base64());
    // Only iOS reads the `margins` option, and an @page rule would double its margins.
    const pageRule = Platform.OS === 'ios' ? '' : buildPageRule(pageSetup);
    const { uri } = await printToFileAsync({
        ...pageSetup,
        html: insertStyleRules(html, fontRules + pageRule),
        textZoom: 100,
    });
    const outputFile = new File(uri);
    try {
        return await outputFile.bytes();
    } finally {
        outputFile.delete();
    }
}

/** expo-print never settles its promise if the web view's process terminates. */
function renderWithTimeout(html: string, pageSetup: PageSetup): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
        const timeoutId = setTimeout(
            () => reject(new Error(`printToFileAsync exceeded ${RENDER_TIMEOUT_MS} ms.`)),
            RENDER_TIMEOUT_MS,
        );
        renderInWebView(html, pageSetup)
            .finally(() => clearTimeout(timeoutId))
            .then(resolve, reject);
    });
}

function isCancellationError(error: unknown): boolean {
    return error instanceof Error && 'code' in error && error.code === IOS_CANCELLATION_CODE;
}

export const pdfRenderer: PdfRenderer = {
    renderPdf: (html, pageSetup) =>
        renderMutex.runExclusive(() => renderWithTimeout(html, pageSetup)),

    async printPdf(uri) {
        try {
            await printAsync({ uri });
        } catch (error) {
            if (!isCancellationError(error)) {
                throw error;
            }
        }
    },
};
