import { once } from 'node:events';
import { join } from 'node:path';
import { MessageChannel, Worker } from 'node:worker_threads';

interface PdfPage {
    text: string;
    width: number;
    height: number;
    /** The affine matrix from PDF coordinates to the displayed page. */
    transform: [number, number, number, number, number, number];
    annotations: object[];
}

/** PDF.js replaces built-ins such as JSON.stringify with slow polyfills, so it has its own thread. */
let worker: Worker | undefined;

/** Reads `bytes` with PDF.js, which shares no code with the library that writes the app's PDFs. */
export async function readPdfPages(bytes: Uint8Array, password?: string): Promise<PdfPage[]> {
    worker ??= new Worker(join(__dirname, 'pdfReaderWorker.mjs'));
    worker.unref();
    const { port1: localPort, port2: responsePort } = new MessageChannel();
    worker.postMessage({ data: new Uint8Array(bytes), password, responsePort }, [responsePort]);
    const [{ pages, errorMessage }] = await once(localPort, 'message');
    localPort.close();
    if (errorMessage !== undefined) {
        throw new Error(errorMessage);
    }
    return pages;
}

export function toDisplayedPoint({ transform: [a, b, c, d, e, f] }: PdfPage, x: number, y: number) {
    return [a * x + c * y + e, b * x + d * y + f];
}

export async function readPageTexts(bytes: Uint8Array, password?: string) {
    return (await readPdfPages(bytes, password)).map(({ text }) => text);
}
