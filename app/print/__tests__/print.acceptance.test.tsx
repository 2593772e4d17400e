import { act, screen, waitFor } from '@testing-library/react-native';

import { markColors } from '../../../designs/markColors';
import { updateChartSymbol } from '../../../src/features/chart/chartSymbolRepository';
import { pdfProtector } from '../../../src/services/device/pdfProtector';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { buildSymbolMark, createChartedSignedNote } from '../../../test/factories/chart';
import { createTestClient } from '../../../test/factories/clients';
import { extractHtmlText } from '../../../test/factories/documents';
import { createSignedNote } from '../../../test/factories/notes';
import { openPdf } from '../../../test/pdfReader';
import { renderUnlockedApp } from '../../../test/renderApp';
import { fillField, openClientFile, pressButton, pressControl } from '../../../test/userActions';

let context: TestContext;
let clientId: string;

beforeEach(async () => {
    context = await createTestContext();
    clientId = (await createTestClient(context)).id;
});

async function openPrintOptions() {
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor');
    await pressButton('Print record');
}

it('acceptance 4: a renamed symbol prints at its position, with the new name in the legend', async () => {
    await updateChartSymbol(context, { symbolIndex: 0, name: 'Knot', color: markColors.orange });
    const mark = buildSymbolMark('back', 'left-upper-trapezius');
    await createChartedSignedNote(context, clientId, {
        marks: [{ ...mark, points: [{ x: 0.4, y: 0.18 }] }],
    });
    await openPrintOptions();

    await pressButton('Preview PDF');
    await screen.findByTestId('pdf-viewer');

    const { html } = context.services.pdfRenderer.renderedDocuments[0]!;
    const [, width, height, x, y] =
        /viewBox="0 0 (\S+) (\S+)"[^>]*><use href="#chart-figure-back".*?translate\((\S+) (\S+)\)/.exec(
            html,
        )!;
    expect(Number(x) / Number(width)).toBeCloseTo(0.4, 3);
    expect(Number(y) / Number(height)).toBeCloseTo(0.18, 3);
    expect(extractHtmlText(/<ul class="legend">.*?<\/ul>/.exec(html)![0])).toBe('Knot');
});

it('acceptance 9: a full record with a password opens only with that password', async () => {
    context.services.pdfProtector = pdfProtector;
    await createSignedNote(context, clientId);
    await openPrintOptions();

    await pressControl('switch', 'Protect with a password');
    await fillField('PDF password', 'harbour-2027');
    await pressButton('Preview PDF');
    await pressButton('Share');

    const { sharedFiles } = context.services.shareSheet;
    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    const { bytes } = sharedFiles[0]!;
    await expect(openPdf(bytes)).rejects.toMatchObject({ name: 'PasswordException' });
    expect((await openPdf(bytes, 'harbour-2027')).numPages).toBe(2);
});

it('says that a date range is empty and disables the preview', async () => {
    await createSignedNote(context, clientId, { visitDate: '2025-06-01' });
    await openPrintOptions();

    await pressControl('radio', 'Date range');

    expect(await screen.findByText('There are no notes in these dates.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview PDF' })).toBeDisabled();
});

it('returns to the options when the user cancels', async () => {
    const { pdfRenderer } = context.services;
    const { renderPdf } = pdfRenderer;
    let resumeRender = () => {};
    const resumption = new Promise<void>((resolve) => (resumeRender = resolve));
    pdfRenderer.renderPdf = (...args) => resumption.then(() => renderPdf(...args));
    await openPrintOptions();
    await pressButton('Preview PDF');

    await pressButton('Cancel');
    await act(async () => resumeRender());

    expect(await screen.findByRole('button', { name: 'Preview PDF' })).toBeOnTheScreen();
    expect(screen.queryByTestId('pdf-viewer')).toBeNull();
});

it('deletes the plaintext file when the preview closes', async () => {
    await openPrintOptions();
    await pressButton('Preview PDF');
    const { uri } = (await screen.findByTestId('pdf-viewer')).props;
    expect(context.services.files.has(uri)).toBe(true);

    await pressButton('Back');

    expect(context.services.files.has(uri)).toBe(false);
});
