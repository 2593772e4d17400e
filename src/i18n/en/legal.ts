export const legal = {
    privacy: {
        title: 'Privacy',
        sendCrashReports: 'Send crash reports',
        sendCrashReportsDescription:
            'Only the type of error, where it happened in the app’s code, and the app and system versions. Reports go to Sentry and never hold anything you or a client wrote.',
        statement: 'Privacy statement',
        storage: {
            title: 'Records stay on this device',
            body: 'Thenar has no account and no server. Your records and files are encrypted here, and left out of the device’s own backups. We can’t see them.',
        },
        sharing: {
            title: 'You decide what leaves',
            body: 'A backup, export, PDF, text message or calendar event leaves the app only when you ask for it. From then on, it is as private as the place you sent it.',
        },
        tracking: {
            title: 'No tracking',
            body: 'There are no adverts and no analytics. Crash reports are the app’s only use of the internet, and you can turn them off.',
        },
    },
    licences: {
        title: 'Licences',
        subtitle: 'Open-source code and typefaces',
    },
} as const;
