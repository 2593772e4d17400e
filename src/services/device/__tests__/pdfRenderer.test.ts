import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { pdfRenderer } from '../pdfRenderer';

const mockDeletedUris: string[] = [];

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
    Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///a.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
    File: jest.fn((uri: string) => ({
        base64: async () => 'Rk9OVA==',
        bytes: async () => Uint8Array.of(1, 2, 3),
        delete: () => mockDeletedUris.push(uri),
    })),
}));

const HTML = '<html><head></head><body>Note</body></html>';
const PAGE_SETUP = { width: 595, height: 842, margins: { top: 1, right: 2, bottom: 3, left: 4 } };
const OUTPUT = { uri: 'file:///cache/Print/output.pdf', numberOfPages: 1 };

const printToFile = jest.mocked(printToFileAsync);

async function getPrintOptions() {
    await pdfRenderer.renderPdf(HTML, PAGE_SETUP);
    return printToFile.mock.calls[0]![0]!;
}

beforeEach(() => {
    jest.useFakeTimers();
    printToFile.mockReset().mockResolvedValue(OUTPUT);
    mockDeletedUris.length = 0;
});

describe('renderPdf', () => {
    it('passes the page setup and overrides the system text size', async () => {
        expect(await getPrintOptions()).toMatchObject({ ...PAGE_SETUP, textZoom: 100 });
    });

    it('adds an @page rule on Android only', async () => {
        const { html } = await getPrintOptions();

        const hasPageRule = html!.includes('@page { margin: 1pt 2pt 3pt 4pt; }');
        expect(hasPageRule).toBe(Platform.OS === 'android');
    });

    it('inlines the three fonts', async () => {
        const { html } = await getPrintOptions();

        expect(html!.match(/url\(data:font\/ttf;base64,Rk9OVA==\)/g)).toHaveLength(3);
    });

    it('returns the bytes and deletes the plaintext output file', async () => {
        const bytes = await pdfRenderer.renderPdf(HTML, PAGE_SETUP);

        expect(bytes).toEqual(Uint8Array.of(1, 2, 3));
        expect(mockDeletedUris).toEqual([OUTPUT.uri]);
    });

    it('starts a render only after the previous one has finished', async () => {
        printToFile.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 50, OUTPUT)));

        const renders = [HTML, HTML].map((html) => pdfRenderer.renderPdf(html, PAGE_SETUP));
        await jest.advanceTimersByTimeAsync(49);
        expect(printToFile).toHaveBeenCalledTimes(1);

        await Promise.all([jest.advanceTimersByTimeAsync(1), ...renders]);
        expect(printToFile).toHaveBeenCalledTimes(2);
    });

    it('rejects after the timeout if the web view never finishes', async () => {
        printToFile.mockReturnValueOnce(new Promise(() => undefined));

        const render = pdfRenderer.renderPdf(HTML, PAGE_SETUP).catch((error: unknown) => error);
        await jest.advanceTimersByTimeAsync(120_000);

        expect(await render).toEqual(new Error('printToFileAsync exceeded 120000 ms.'));
    });
});

describe('printPdf', () => {
    function rejectPrinting(code: string) {
        jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
    }

    it('resolves when the user cancels the iOS print dialog', async () => {
        rejectPrinting('ERR_PRINT_INCOMPLETE');

        await expect(pdfRenderer.printPdf(OUTPUT.uri)).resolves.toBeUndefined();
    });

    it('rejects when the print job fails', async () => {
        rejectPrinting('ERR_PRINTING_JOB_FAILED');

        await expect(pdfRenderer.printPdf(OUTPUT.uri)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
    });
});
