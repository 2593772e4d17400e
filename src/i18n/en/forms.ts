export const forms = {
    answers: {
        yes: 'Yes',
        no: 'No',
        accepted: 'Agreed',
        notAccepted: 'Not agreed',
        blank: 'Not answered',
        answerRequired: 'Please answer this question.',
        acceptanceRequired: 'This needs your agreement before you can sign.',
    },
} as const;
