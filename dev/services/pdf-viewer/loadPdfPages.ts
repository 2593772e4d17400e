import type { PDFPageProxy, PDFWorker } from 'pdfjs-dist';

const PDFJS_URL = `${window.location.origin}/pdfjs`;

let sharedWorker: PDFWorker | undefined;

/** The pages stay valid until `signal` aborts. */
export async function loadPdfPages(
    bytes: Uint8Array,
    password: string | undefined,
    signal: AbortSignal,
): Promise<PDFPageProxy[]> {
    const moduleUrl = `${PDFJS_URL}/legacy/build/pdf.min.mjs`;
    const pdfjs: typeof import('pdfjs-dist') = await import(/* @metro-ignore */ moduleUrl);
    signal.throwIfAborted();
    pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}/legacy/build/pdf.worker.min.mjs`;
    sharedWorker ??= new pdfjs.PDFWorker({ verbosity: pdfjs.VerbosityLevel.ERRORS });

    const loadingTask = pdfjs.getDocument({
        // A copy, because PDF.js transfers the buffer to its worker.
        data: bytes.slice(),
        password,
        worker: sharedWorker,
        verbosity: pdfjs.VerbosityLevel.ERRORS,
        cMapUrl: `${PDFJS_URL}/cmaps/`,
        standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
        wasmUrl: `${PDFJS_URL}/wasm/`,
    });
    signal.addEventListener('abort', () => void loadingTask.destroy());
    const pdfDocument = await loadingTask.promise;
    return Promise.all(
        Array.from({ length: pdfDocument.numPages }, (_, index) => pdfDocument.getPage(index + 1)),
    );
}
