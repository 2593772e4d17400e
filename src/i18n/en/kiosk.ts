export const kiosk = {
    previous: 'Previous',
    startFailed: 'Couldn’t open the forms. Keep the device and try again.',
    saveFailed: 'Your latest answers aren’t saved yet.',
    handOver: {
        title: 'Hand the device to',
        message:
            '{{name}}, please fill in the following and sign at the end. Your answers are saved as you go.',
        questionCount_one: '{{count}} question',
        questionCount_other: '{{count}} questions',
        start: 'Start',
    },
    questions: {
        descriptions: {
            intake: 'Check your details and tell us why you’re here.',
            history: 'Your answers stay on this device.',
            consent: 'Read each part, and ask about anything that isn’t clear.',
        },
        optional: 'Optional',
        multipleChoiceHint: 'Choose all that apply',
        details: 'Tell us a little more',
        detailsOf: 'Tell us a little more: {{question}}',
        accept: 'I understand and agree',
        skipConsent: 'I’d like to talk before I sign this',
        errorCount_one: '{{count}} question needs your attention',
        errorCount_other: '{{count}} questions need your attention',
    },
    signature: {
        title: 'Your',
        emphasis: 'signature',
        description: 'By signing, you confirm your answers to: {{titles}}.',
        signer: 'Who is signing?',
        client: 'I’m the client',
        guardian: 'Parent or guardian',
        clientName: 'Your full name',
        guardianName: 'Parent or guardian’s full name',
        relationship: 'Relationship to {{name}}',
        pad: 'Signature pad',
        failed: 'Couldn’t save your signature. Try again, or hand the device back.',
        errors: {
            clientName: 'Enter your name.',
            guardianName: 'Enter the name of the person signing.',
            relationship: 'Enter a relationship, such as mother or guardian.',
            strokes: 'Please sign your name in the box.',
        },
    },
    handBack: {
        signed: {
            title: 'All done,',
            emphasis: 'thank you',
            message: 'Your answers are signed and saved. Please hand the device back to {{name}}.',
        },
        unsigned: {
            title: 'Let’s talk',
            emphasis: 'first',
            message: 'Nothing has been signed. Please hand the device back to {{name}}.',
        },
        failed: {
            title: 'Couldn’t open',
            emphasis: 'your forms',
            message: 'Please hand the device back to {{name}}, who can start them again.',
        },
    },
    exit: {
        button: 'Practitioner unlock',
        prompt: 'Practitioner: enter your passcode',
        failed: 'Couldn’t close the forms. Try again.',
    },
} as const;
