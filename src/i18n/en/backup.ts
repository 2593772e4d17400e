export const backup = {
    reminder: {
        first: 'Your records aren’t backed up yet.',
        overdue: 'Your last backup was on {{date}}.',
        action: 'Back up',
    },
} as const;
