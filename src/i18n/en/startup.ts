export const startup = {
    recovery: {
        missingKey: {
            title: 'These records can’t be unlocked here',
            message:
                'The key that opens them is no longer on this device. Nothing has been deleted. A Thenar backup and its password will bring your records back.',
        },
        newerVersion: {
            title: 'Update Thenar to continue',
            message:
                'These records were saved by a newer version of the app. Nothing has been deleted.',
        },
        unknown: {
            title: 'Couldn’t open your records',
            message:
                'Nothing has been deleted. Check that the device has free storage, then try again. Don’t uninstall the app: that would remove your records.',
        },
    },
    crash: {
        title: 'Something went wrong',
        message: 'Your saved records are safe. Try again to carry on.',
    },
} as const;
