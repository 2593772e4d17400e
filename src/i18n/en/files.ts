export const files = {
    takePhoto: 'Take a photo',
    chooseFromLibrary: 'Choose from library',
    pickFailed: 'Couldn’t open the camera or photo library. Try again.',
    empty: 'That file is empty. Choose another one.',
    tooLarge: 'That file is larger than {{megabyteCount}} MB. Choose a smaller one.',
    unreadableImage: 'That file couldn’t be read as a picture. Choose a JPEG, PNG or HEIC image.',
    damaged: 'This file is missing or damaged. A backup may still hold it.',
    permissionDenied: {
        camera: {
            title: 'Camera access is off',
            message: 'To take photos, allow Thenar to use the camera in your device’s settings.',
        },
        library: {
            title: 'Photo access is off',
            message: 'To choose photos, allow Thenar to use them in your device’s settings.',
        },
    },
} as const;
