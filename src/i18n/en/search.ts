export const search = {
    title: 'Find',
    emphasis: 'anything',
    field: 'Search all records',
    prompt: {
        title: 'Every record, in one search',
        message: 'Type a name, a phone number, or any word from a note, addendum or form.',
    },
    noResults: {
        title: 'Nothing matches that',
        message: 'Try fewer words, or just the start of one.',
    },
    groups: { clients: 'Clients', notes: 'Notes', addenda: 'Addenda', forms: 'Form answers' },
    showMore: {
        clients: 'Show more clients',
        notes: 'Show more notes',
        addenda: 'Show more addenda',
        forms: 'Show more answers',
    },
    statuses: { archived: 'Archived', draft: 'Draft', enteredInError: 'Entered in error' },
} as const;
