import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getStoredFileUri } from '../../../src/features/file-storage/storedFiles';
import type { EncodedImage } from '../../../src/services/media';
import {
    buildTestImage,
    createTestPdf,
    createTestPhoto,
    writePickedFile,
} from '../../../test/factories/attachments';
import { createClientContext } from '../../../test/factories/clients';
import { launchApp, renderUnlockedApp, TEST_PASSCODE } from '../../../test/renderApp';
import {
    enterPasscode,
    openClientFile,
    pressButton,
    pressControl,
} from '../../../test/userActions';

async function openAttachmentsTab() {
    const { context, clientId } = await createClientContext();
    const photo = await createTestPhoto(context, { clientId });
    await createTestPdf(context, { clientId });
    const readFile = jest.spyOn(context.services.fileStore, 'readFile');
    await renderUnlockedApp(context);
    await openClientFile('Maya Okafor', 'Attachments');
    return { context, services: context.services, photo, readFile };
}

async function openPhoto() {
    await pressButton(/^Standing posture/);
    fireEvent(await screen.findByTestId('image-canvas'), 'layout', {
        nativeEvent: { layout: { width: 300, height: 500 } },
    });
}

describe('attachments', () => {
    it('decrypts only thumbnails for the grid', async () => {
        const { context, photo, readFile } = await openAttachmentsTab();

        await waitFor(() =>
            expect(readFile.mock.calls).toEqual([
                [getStoredFileUri(context, photo.thumbnailFileId)],
            ]),
        );
    });

    it('shows no message when the picker is cancelled', async () => {
        await openAttachmentsTab();

        await pressButton('Add attachment');
        await pressButton('Choose photos');

        expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });

    it('stops after the current image when an import is cancelled', async () => {
        const { context, services } = await openAttachmentsTab();
        const uris = [await writePickedFile(context), await writePickedFile(context)];
        services.imagePicker.nextResult = { status: 'picked', uris };
        let resolveEncoding: (image: EncodedImage) => void;
        const encodeImage = jest
            .spyOn(services.imageEncoder, 'encodeImage')
            .mockReturnValueOnce(new Promise((resolve) => (resolveEncoding = resolve)));
        await pressButton('Add attachment');
        await pressButton('Choose photos');
        await waitFor(() => expect(encodeImage).toHaveBeenCalled());

        await pressButton('Cancel');
        resolveEncoding!(buildTestImage());

        expect(await screen.findByText('Added 1 of 2.')).toBeOnTheScreen();
    });

    it('attaches a scan after Android destroys the activity behind the camera', async () => {
        const { context, services } = await openAttachmentsTab();
        jest.spyOn(services.imagePicker, 'pickImages').mockReturnValue(new Promise(() => {}));
        await pressButton('Add attachment');
        await pressButton('Scan a page');
        screen.unmount();
        services.imagePicker.pendingUris = [await writePickedFile(context)];

        await launchApp(services);
        await enterPasscode(TEST_PASSCODE);

        expect(await screen.findByRole('button', { name: 'Scan, Jan 12' })).toBeOnTheScreen();
        expect(await screen.findByRole('tab', { name: 'Attachments 3' })).toBeOnTheScreen();
    });

    it('lets a screen reader move the plumb line', async () => {
        await openAttachmentsTab();
        await openPhoto();
        await pressControl('checkbox', 'Posture grid');
        await pressControl('checkbox', 'Plumb line');
        const plumbLine = await screen.findByRole('adjustable', { name: 'Plumb line' });

        fireEvent(plumbLine, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

        expect(plumbLine).toHaveAccessibilityValue({ now: 51 });
    });

    it('reports a photo whose file is missing', async () => {
        const { context, services, photo } = await openAttachmentsTab();
        await services.fileStore.deleteFile(getStoredFileUri(context, photo.fileId));

        await openPhoto();

        expect(await screen.findByText(/^This file is missing or damaged/)).toBeOnTheScreen();
    });

    it('deletes the decrypted copy of a PDF when its viewer closes', async () => {
        const { services } = await openAttachmentsTab();
        await pressButton(/^Referral/);
        const { uri } = (await screen.findByTestId('pdf-viewer')).props;
        expect(services.files.has(uri)).toBe(true);

        await pressButton('Back');

        expect(services.files.has(uri)).toBe(false);
    });
});
