import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { PdfViewer } from '../PdfViewer';

jest.mock('react-native-pdf', () => ({
    __esModule: true,
    default: (props: object) => jest.requireActual('react').createElement('NativePdfView', props),
}));

async function renderViewer() {
    const props = { uri: 'file:///cache/record.pdf', onLoad: jest.fn(), onError: jest.fn() };
    await renderAsync(<PdfViewer {...props} />);
    return props;
}

it('opens the file without a cached copy', async () => {
    await renderViewer();

    expect(screen.root).toHaveProp('source', { uri: 'file:///cache/record.pdf' });
});

it('reports the page count', async () => {
    const { onLoad } = await renderViewer();

    fireEvent(screen.root, 'loadComplete', 3, '/cache/record.pdf');

    expect(onLoad).toHaveBeenCalledWith(3);
});

it.each([
    ['Password required or incorrect password.', 'passwordRequired'],
    ['Load pdf failed. path=/cache/record.pdf', 'unreadable'],
])('maps the native error "%s" to %s', async (message, expectedReason) => {
    const { onError } = await renderViewer();

    fireEvent(screen.root, 'error', new Error(message));

    expect(onError).toHaveBeenCalledWith(expectedReason);
});

it('remounts the native view when the password changes', async () => {
    const props = await renderViewer();
    const firstView = screen.root;

    await screen.rerenderAsync(<PdfViewer {...props} password="referral" />);

    expect(screen.root).not.toBe(firstView);
});
