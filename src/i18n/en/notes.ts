export const notes = {
    sections: {
        subjective: 'Subjective',
        objective: 'Objective',
        assessment: 'Assessment',
        goals: 'Goals',
        plan: 'Plan',
        data: 'Data',
        condition: 'Condition',
        action: 'Action',
        response: 'Response',
        evaluation: 'Evaluation',
        narrative: 'Narrative',
    },
    signing: {
        emptyNote: 'Write or compose at least one section before you sign.',
    },
    addendum: {
        addition: { textRequired: 'Write the addendum first.' },
        enteredInError: { textRequired: 'Say why this note was entered in error.' },
    },
} as const;
