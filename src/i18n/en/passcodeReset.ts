export const passcodeReset = {
    title: 'Forgot your',
    emphasis: 'passcode?',
    description: 'Confirm that it’s you, then choose a new one. Your records stay as they are.',
    noMethod:
        'Face or fingerprint unlock is off and there is no backup password, so only the passcode opens these records.',
    submit: 'Use backup password',
    wrongPassword: 'That isn’t your backup password.',
} as const;
