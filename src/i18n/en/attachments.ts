export const attachments = {
    title: 'Attachments',
    kinds: { photo: 'Photo', scan: 'Scan', pdf: 'PDF' },
} as const;
