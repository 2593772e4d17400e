export const firstRun = {
    saveFailed: 'Couldn’t finish setting up. Try again.',
    welcome: {
        tagline: 'Treatment notes, signed before your next client arrives.',
        start: 'Set up my practice',
        restore: 'Restore from a backup',
        speed: { title: 'A note in 30 seconds', description: 'Copy the last one, adjust, sign.' },
        chart: { title: 'Chart by touch', description: 'Tap a muscle and get the sentence.' },
        privacy: { title: 'Only on this device', description: 'Encrypted, with no account.' },
    },
    identity: {
        title: 'About your',
        emphasis: 'practice',
        description: 'This appears on your notes, forms and receipts.',
    },
    profession: {
        title: 'What do you',
        emphasis: 'practise?',
        description: 'Prompts, techniques and forms are written to match.',
    },
    format: {
        title: 'Your usual',
        emphasis: 'note',
        description: 'You can pick another format for any visit.',
    },
    biometrics: {
        title: 'Unlock with a',
        emphasis: 'touch',
        description: 'Your face or fingerprint can open Thenar, and reset a forgotten passcode.',
        warning:
            'Anyone whose face or fingerprint is saved on this device could open your records.',
        skip: 'Not now',
    },
    disclaimer: {
        title: 'Before you',
        emphasis: 'begin',
        finish: 'Agree and start',
    },
} as const;
