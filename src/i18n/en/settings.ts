export const settings = {
    title: 'Your',
    emphasis: 'settings',
    version: 'Thenar {{version}} ({{buildNumber}})',
    noSelection: 'Choose a setting',
    groups: {
        practice: 'Practice',
        notes: 'Notes and forms',
        records: 'Your records',
        app: 'App',
    },
    profile: {
        title: 'Profile',
        help: 'Signed notes keep the name and credentials they were signed with.',
        saved: 'Profile saved',
    },
    lock: {
        title: 'Lock',
        changePasscode: 'Change passcode',
        lockNow: 'Lock now',
        biometrics: 'Face or fingerprint unlock',
        biometricsDescription: 'Also resets a forgotten passcode.',
        biometricsUnavailable: 'Not set up on this device.',
        idleTimeout: 'Lock after leaving the app for',
        seconds: '{{count}} seconds',
        minutes_one: '{{count}} minute',
        minutes_other: '{{count}} minutes',
    },
    theme: {
        title: 'Theme',
        system: { label: 'Match device', description: 'Follows your device’s setting' },
        light: { label: 'Light', description: 'For a bright clinic' },
        dark: { label: 'Dark', description: 'For a dim treatment room' },
    },
    disclaimer: {
        title: 'Disclaimer',
        scope: {
            title: 'A record-keeping tool',
            body: 'Thenar keeps what you write. It gives no medical advice and makes no diagnosis.',
        },
        compliance: {
            title: 'The rules are yours to follow',
            body: 'You are responsible for the laws and professional standards on consent, privacy, billing and record retention where you practise.',
        },
        custody: {
            title: 'This device holds the only copy',
            body: 'We can’t see or recover your records, so back them up regularly. A forgotten passcode can be reset only with your face, fingerprint or backup password.',
        },
    },
} as const;
