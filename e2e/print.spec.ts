import { PNG } from 'pngjs';
import { pointsOnPath } from 'points-on-path';

import { documentColors } from '../designs/documentTheme';
import { markColors } from '../designs/markColors';
import { getArtwork } from '../src/features/chart/artwork';
import { getBounds } from '../src/utils/geometry';
import { readPageTexts } from '../test/pdfReader';
import type { AppPage } from './support/AppPage';
import { addInvoiceLine } from './support/billing';
import { ChartPage } from './support/ChartPage';
import { findColorBounds, findRelativeCenter, rasterizeFirstPage } from './support/pdfRaster';
import { enterPdfPassword, exportPdf } from './support/print';
import { expect, test } from './support/test';

const POSITION_TOLERANCE = 0.005;

/** The position of the editor's only mark, in surface units. */
async function readMarkPosition(chart: ChartPage) {
    const transform = await chart.getMarks().last().getAttribute('transform');
    const [x, y] = transform!.match(/[\d.]+/g)!.map(Number);
    return { x: x!, y: y! };
}

async function signAndExportNote(app: AppPage, chart: ChartPage) {
    await chart.returnToNote();
    await app.fillField('Subjective', 'Stiff after travel.');
    await app.pressButton('Sign note');
    await app.pressButton('Sign and lock');
    await app.pressButton('Print');
    return exportPdf(app);
}

test.beforeEach(({ app }) => app.openSamplePractice());

test('acceptance 4: a renamed symbol prints at its position, with the new name in the legend', async ({
    app,
}) => {
    const chart = new ChartPage(app);
    await app.openSettingsPage('Chart symbols');
    await app.pressButton('Trigger point');
    await app.fillField('Name', 'Myofascial knot');
    await app.pressButton('Save');
    await app.returnToMainTabs();
    await chart.openOnNewNote('Maya Okafor');
    await chart.tapRegion('back', 'left-upper-trapezius');
    const position = await readMarkPosition(chart);

    const bytes = await signAndExportNote(app, chart);

    const image = rasterizeFirstPage(bytes);
    const printedOutline = findColorBounds(image, documentColors.chartOutline);
    const { x, y } = findRelativeCenter(image, markColors.orange, printedOutline);
    const outlinePoints = pointsOnPath(getArtwork('back').outline).flat();
    const outline = getBounds(
        outlinePoints.map((point) => ({ x: point[0], y: point[1] })),
        0,
    );
    expect(Math.abs(x - (position.x - outline.x) / outline.width)).toBeLessThan(POSITION_TOLERANCE);
    expect(Math.abs(y - (position.y - outline.y) / outline.height)).toBeLessThan(
        POSITION_TOLERANCE,
    );
    expect((await readPageTexts(bytes))[0]).toContain('Myofascial knot');
});

test('a symbol on a custom image prints at its position', async ({ app }) => {
    const chart = new ChartPage(app);
    const png = new PNG({ width: 800, height: 500 });
    png.data.fill(Buffer.from('C8F0DCFF', 'hex'));
    await chart.openOnNewNote('Maya Okafor');
    await app.pressControl('radio', 'Custom');
    await chart.pickImage({ name: 'ear.png', mimeType: 'image/png', buffer: PNG.sync.write(png) });
    await app.fillField('Image name', 'Left ear');
    await app.pressButton('Save');
    await app.getControl('img', 'Left ear chart').tap({ position: { x: 90, y: 220 } });
    const position = await readMarkPosition(chart);

    const image = rasterizeFirstPage(await signAndExportNote(app, chart));

    const { x, y } = findRelativeCenter(
        image,
        markColors.orange,
        findColorBounds(image, '#C8F0DC'),
    );
    expect(Math.abs(x - position.x / png.width)).toBeLessThan(POSITION_TOLERANCE);
    expect(Math.abs(y - position.y / png.height)).toBeLessThan(POSITION_TOLERANCE);
});

test('acceptance 8: the PDF of a superbill with 97140 × 2 at 60.00 totals 120.00', async ({
    app,
}) => {
    await app.openClientFile('Wei Zhang', 'Billing');
    await app.pressButton('New invoice');
    await app.pressControl('radio', 'Superbill');
    await addInvoiceLine(app, {
        Description: 'Hands-on treatment',
        'CPT code': '97140',
        Units: '2',
        'Fee per unit': '60.00',
    });
    await app.pressButton('Add diagnosis');
    await app.fillField('ICD-10 code or words', 's134xxa');
    await app.pressButton(/^S13\.4XXA/);
    await app.pressButton('Issue superbill');
    await app.pressButton('Print or share');

    const [text] = await readPageTexts(await exportPdf(app, 'superbill.pdf'));

    expect(text).toContain('97140 A 2 $60.00 $120.00');
    expect(text).toContain('Total (USD) $120.00');
});

test('acceptance 9: a full record with a password opens only with that password', async ({
    app,
}) => {
    await app.openClientFile('Maya Okafor');
    await app.pressButton('Print record');
    await enterPdfPassword(app, 'harbour-2027');

    const bytes = await exportPdf(app, 'full-record-protected.pdf');

    await expect(readPageTexts(bytes)).rejects.toThrow('No password given');
    await expect(readPageTexts(bytes, 'incorrect')).rejects.toThrow('Incorrect Password');
    expect((await readPageTexts(bytes, 'harbour-2027'))[0]).toContain('Maya Okafor');
});

test('each page of a full record has the name, birth date and page number', async ({ app }) => {
    await app.openClientFile('Maya Okafor');
    await app.pressButton('Print record');

    const pageTexts = await readPageTexts(await exportPdf(app, 'full-record.pdf'));

    expect(pageTexts.length).toBeGreaterThan(10);
    for (const [pageIndex, text] of pageTexts.entries()) {
        expect(text).toContain('Maya Okafor · Born Mar 14, 1985');
        expect(text).toContain(`Page ${pageIndex + 1} of ${pageTexts.length}`);
    }
});

for (const [layout, expectedText] of [
    ['Clinical', 'Electronically signed by Dana Whitfield, LMT'],
    ['Clean', 'Down from 7 to 4 out of 10.'],
] as const) {
    test(`a note in the ${layout} layout fits on one page`, async ({ app }) => {
        await app.openClientFile('Maya Okafor');
        await app.pressButton(/Signed, Left-sided neck ache after/);
        await app.pressButton('Print');
        await app.pressControl('radio', layout);

        const bytes = await exportPdf(app, `note-${layout.toLowerCase()}.pdf`);

        expect(await readPageTexts(bytes)).toEqual([expect.stringContaining(expectedText)]);
    });
}

test('a receipt shows its payment', async ({ app }) => {
    await app.openClientFile('Maya Okafor', 'Billing');
    await app.pressButton(/^Receipt \d+, Paid/);
    await app.pressButton('Print or share');

    const [text] = await readPageTexts(await exportPdf(app, 'receipt.pdf'));

    expect(text).toContain('Amount paid $120.00 Balance due $0.00');
});

test('a name with markup and non-Western letters prints as text in the footer', async ({ app }) => {
    await app.pressControl('tab', 'Clients');
    await app.pressButton('Add client');
    await app.fillField('First name', 'Łucja <script>');
    await app.fillField('Last name', 'Иванова');
    await app.pressButton(/^Save/);
    await app.pressButton('Print record');

    const [text] = await readPageTexts(await exportPdf(app));

    expect(text).toContain('Łucja <script> Иванова Summary Page 1 of 1');
});
