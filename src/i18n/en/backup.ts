export const backup = {
    title: 'Backup and restore',
    keepOpen: 'Keep Thenar open until it finishes.',
    reminder: {
        first: 'Your records aren’t backed up yet.',
        overdue: 'Your last backup was on {{date}}.',
        action: 'Back up',
    },
    counts: {
        clientCount_one: 'Client',
        clientCount_other: 'Clients',
        noteCount_one: 'Note',
        noteCount_other: 'Notes',
        fileCount_one: 'File',
        fileCount_other: 'Files',
    },
    status: {
        label: 'Last backup',
        never: 'No backup yet',
        neverDescription: 'This device holds the only copy of your records.',
        unchanged: 'No records have changed since.',
        changed: 'You’ve made changes since then.',
        due: 'Backup due',
        deviceCounts: 'On this device',
    },
    create: {
        help: 'A backup is one encrypted file with every record, photo and setting, but not your passcode. Keep it somewhere other than this device.',
        saveToDirectory: 'Back up to a folder',
        share: 'Back up and share',
        progress: 'Backing up',
        saved: { directory: 'Backup saved and checked.', shareSheet: 'Backup saved.' },
        failed: 'Couldn’t make the backup. Your records are unchanged. Try again.',
        missingFiles_one:
            '{{count}} photo or file is damaged on this device and was left out. Keep your older backups: they may hold it.',
        missingFiles_other:
            '{{count}} photos or files are damaged on this device and were left out. Keep your older backups: they may hold them.',
        ready: {
            title: 'Your backup is ready',
            message: 'Choose where to keep it.',
            confirmLabel: 'Save or share',
        },
        confirmation: {
            title: 'Did you save the backup?',
            message: 'Thenar can’t see where the file went. Check that it arrived.',
            confirmLabel: 'Yes, it’s saved',
            cancelLabel: 'Not saved',
        },
    },
    password: {
        label: 'Backup password',
        repeatLabel: 'Repeat the password',
        set: 'Set a backup password',
        change: 'Change backup password',
        rowDescription: 'It also resets a forgotten passcode.',
        title: 'Your backup',
        emphasis: 'password',
        description: 'It locks every backup you make, and it can reset a forgotten passcode.',
        warning:
            'This password cannot be recovered. Without it nobody can open your backups, not even us. Write it down somewhere safe.',
        olderBackups: 'Backups you’ve already made still need the password they were made with.',
        hint: '8 characters or more. A few unrelated words work well.',
        tooShort: 'Use 8 characters or more.',
        mismatch: 'The two passwords don’t match.',
        required: 'Enter the backup password.',
        save: 'Save password',
        saving: 'Securing your password',
        checking: 'Checking the password',
        slowDescription: 'This can take a minute. It’s slow on purpose, to defeat guessing.',
        saved: 'Backup password saved',
        failed: 'Couldn’t save the password. Try again.',
    },
    restore: {
        action: 'Restore from a backup',
        rowDescription: 'Replaces the records on this device.',
        title: 'Restore a',
        emphasis: 'backup',
        description: 'You’ll see what the backup holds before anything is changed.',
        chooseFile: 'Choose backup file',
        noFileTitle: 'Find your backup file',
        noFileMessage: 'Look in the folder or drive where you saved it. Its name ends in .thenar.',
        passwordHint: 'The one you used when this backup was made.',
        changeFile: 'Choose a different file',
        open: 'Open backup',
        openFailed: 'Couldn’t read that file. Choose it again.',
        summaryTitle: 'Ready to',
        summaryEmphasis: 'restore',
        summaryLabel: 'Backup made',
        backupCounts: 'In this backup',
        newerRecords:
            'This device has records newer than this backup. Restoring deletes them. To keep a copy, go back and make a backup first.',
        consequence: {
            settings:
                'Everything on this device will be replaced by the backup. Your passcode stays the same.',
            firstRun: 'Afterwards you’ll choose a passcode for this device.',
            recovery:
                'Thenar will open the backup in place of the records it can’t read, so anything newer won’t appear. Afterwards you’ll choose a new passcode.',
        },
        start: 'Restore this backup',
        progress: 'Restoring your records',
        failed: 'Couldn’t restore this backup. Nothing was changed.',
        confirmation: {
            title: 'Replace everything on this device?',
            message:
                'Your records will go back to how they were on {{date}}. This can’t be undone.',
            confirmLabel: 'Replace',
        },
    },
    review: {
        title: 'Backup restored',
        message:
            'Check the next invoice number. If you issued invoices after this backup was made, enter a higher one so that no number is used twice.',
        missingFiles_one: '{{count}} photo or file was already damaged when this backup was made.',
        missingFiles_other:
            '{{count}} photos or files were already damaged when this backup was made.',
        invoiceNumber: 'Next invoice number',
        confirm: 'Confirm number',
    },
    errors: {
        decryptionFailed: 'Backup could not be decrypted',
        foreignFile: 'That file isn’t a Thenar backup. Choose one whose name ends in .thenar.',
        newerVersion: 'This backup was made by a newer version of Thenar. Update the app first.',
        truncated:
            'This backup is incomplete. It may not have finished copying or downloading. Nothing was changed.',
        corrupted: 'This backup is damaged or has been altered. Nothing was changed.',
        limitExceeded:
            'This backup is damaged: it asks for more memory or time than a real one needs. Nothing was changed.',
        readBackFailed:
            'The saved copy didn’t match your records, so it was removed. Try another folder.',
        insufficientSpace:
            'This device needs {{megabyteCount, number}} MB more free storage. Nothing was changed.',
    },
} as const;
