const path = require('node:path');
const { json: readJson } = require('node:stream/consumers');

const sirv = require('sirv');

const { findChromiumPath } = require('./chromium');

const RENDER_PATH = '/render-pdf';
const PDFJS_PATH_PREFIX = '/pdfjs/';
const POINTS_PER_INCH = 72;

// Metro cannot bundle PDF.js or its worker, so they are served as static files.
const servePdfjsFiles = sirv(path.dirname(require.resolve('pdfjs-dist/package.json')));

let browserPromise = null;

async function launchBrowser() {
    const { chromium } = require('@playwright/test');
    const browser = await chromium.launch({
        executablePath: findChromiumPath(),
        args: ['--disable-gpu', '--font-render-hinting=none'],
        // The Expo CLI handles signals; Chromium exits when its pipe to this process closes.
        handleSIGINT: false,
        handleSIGTERM: false,
        handleSIGHUP: false,
    });
    browser.on('disconnected', () => (browserPromise = null));
    return browser;
}

async function printHtml(browser, { html, width, height }) {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    try {
        await page.setContent(html);
        return await page.pdf({
            width: `${width / POINTS_PER_INCH}in`,
            height: `${height / POINTS_PER_INCH}in`,
        });
    } finally {
        await page.close();
    }
}

async function respondWithPdf(request, response) {
    let browser;
    try {
        browserPromise ??= launchBrowser();
        browser = await browserPromise;
    } catch (error) {
        browserPromise = null;
        response
            .writeHead(503)
            .end(`The browser preview needs Chromium for PDFs. ${error.message}`);
        return;
    }
    const pdfBytes = await printHtml(browser, await readJson(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdfBytes);
}

/** Replaces expo-print in the preview, and serves the files of the preview's PDF viewer. */
function handlePdfRequest(request, response, next) {
    if (request.method === 'POST' && request.url === RENDER_PATH) {
        respondWithPdf(request, response).catch(next);
    } else if (request.url.startsWith(PDFJS_PATH_PREFIX)) {
        request.url = request.url.replace(PDFJS_PATH_PREFIX, '/');
        servePdfjsFiles(request, response);
    } else {
        next();
    }
}

module.exports = { handlePdfRequest };
