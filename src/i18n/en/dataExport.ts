export const dataExport = {
    title: 'Export',
    description: 'A full copy of everything in Thenar, in a form that other software can read.',
    format: 'Format',
    formats: {
        csv: {
            label: 'Spreadsheets (CSV)',
            description: 'A zip with one file for each kind of record',
        },
        json: { label: 'JSON', description: 'Every field, for moving to another app' },
    },
    includeFiles: 'Include attachments',
    includeFilesDescription: 'Photos, scans, PDFs and signatures. The export will be a larger zip.',
    warning:
        'Exports are not encrypted. Anyone with the file can read every record. To protect against a lost device, make a backup instead.',
    start: 'Create export',
    progressTitle: 'Exporting your records',
    progressMessage: 'Keep Thenar open until this finishes.',
    readyTitle: 'Your export is ready',
    readyMessage: 'Save it somewhere only you can open.',
    share: 'Save or share',
    skippedFiles_one: '{{count}} damaged file couldn’t be included.',
    skippedFiles_other: '{{count}} damaged files couldn’t be included.',
    tooLarge:
        'This export would be over 4 GB or 65,000 files. Turn off “Include attachments” and try again.',
    failed: 'Couldn’t export your records. Try again.',
} as const;
