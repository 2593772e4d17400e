import { act, screen } from '@testing-library/react-native';

import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { createTestClient } from '../../../test/factories/clients';
import { createSignedNote } from '../../../test/factories/notes';
import { renderUnlockedApp } from '../../../test/renderApp';
import { openClientFile, pressButton, pressControl } from '../../../test/userActions';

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
