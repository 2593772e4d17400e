import { parentPort } from 'node:worker_threads';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function readPage(page) {
    const { items } = await page.getTextContent();
    const fragments = items.map(({ str, hasEOL }) => str + (hasEOL ? ' ' : ''));
    const { width, height, transform } = page.getViewport({ scale: 1 });
    const annotations = await page.getAnnotations();
    return { text: fragments.join('').replace(/\s+/g, ' '), width, height, transform, annotations };
}

async function readPages(data, password) {
    const document = await getDocument({ data, password, verbosity: VerbosityLevel.ERRORS })
        .promise;
    const pages = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
        pages.push(await readPage(await document.getPage(pageNumber)));
    }
    await document.destroy();
    return pages;
}

parentPort.on('message', ({ data, password, responsePort }) => {
    readPages(data, password).then(
        (pages) => responsePort.postMessage({ pages }),
        ({ name, message }) => responsePort.postMessage({ errorMessage: `${name}: ${message}` }),
    );
});
