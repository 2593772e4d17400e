import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ExpoImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { documentPicker } from '../documentPicker';
import { imageEncoder } from '../imageEncoder';
import { imagePicker } from '../imagePicker';

const mockDeleteFile = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
    File: jest.fn((uri) => ({
        bytes: async () => new Uint8Array(1),
        delete: () => mockDeleteFile(uri),
    })),
}));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
    getPendingResultAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(async () => ({ canceled: true })),
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

afterEach(() => jest.clearAllMocks());

describe('imagePicker', () => {
    it('reports a denied camera permission', async () => {
        const result = await imagePicker.pickImages({ source: 'camera', allowsMultiple: false });

        expect(result).toEqual({ status: 'denied' });
    });

    it('opens the library without requesting a permission', async () => {
        await imagePicker.pickImages({ source: 'library', allowsMultiple: true });

        expect(ExpoImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
    });

    it.each([
        [null, []],
        [{ code: 'E_FAILED', message: 'failed' }, []],
        [{ canceled: false, assets: [{ uri: 'file:///a.jpg' }] }, ['file:///a.jpg']],
    ])('maps the pending result %j to %j', async (result, expectedUris) => {
        jest.mocked(ExpoImagePicker.getPendingResultAsync).mockResolvedValue(result as never);

        expect(await imagePicker.getPendingImageUris()).toEqual(expectedUris);
    });
});

describe('documentPicker', () => {
    it('requests a cache copy only on Android', async () => {
        jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

        await documentPicker.pickDocument(['*/*']);

        expect(getDocumentAsync).toHaveBeenCalledWith({
            type: ['*/*'],
            copyToCacheDirectory: Platform.OS === 'android',
        });
    });
});

describe('imageEncoder', () => {
    const OPTIONS = { maxDimension: 1000, mimeType: 'image/jpeg' } as const;

    function mockSourceImage(size: { width: number; height: number }) {
        const image = {
            ...size,
            release() {},
            saveAsync: async () => ({ ...size, uri: 'file:///output.jpg' }),
        };
        const context = { renderAsync: async () => image, resize: jest.fn(), release() {} };
        jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
        return context;
    }

    it.each([
        [{ width: 4000, height: 3000 }, [{ width: 1000 }]],
        [{ width: 3000, height: 4000 }, [{ height: 1000 }]],
        [{ width: 800, height: 600 }, []],
    ])('resizes %j with %j', async (size, expectedResizes) => {
        const context = mockSourceImage(size);

        await imageEncoder.encodeImage('file:///input.heic', OPTIONS);

        expect(context.resize.mock.calls.flat()).toEqual(expectedResizes);
    });

    it('deletes the plaintext output file', async () => {
        mockSourceImage({ width: 800, height: 600 });

        await imageEncoder.encodeImage('file:///input.heic', OPTIONS);

        expect(mockDeleteFile).toHaveBeenCalledWith('file:///output.jpg');
    });
});
