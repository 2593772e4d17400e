export const practice = {
    name: 'Practice name',
    practitionerName: 'Your name',
    practitionerNameHint: 'Your notes are signed with this name.',
    credentials: 'Credentials (optional)',
    credentialsPlaceholder: 'For example: LMT, DPT, DC',
    profession: 'Profession',
    defaultFormat: 'Default note format',
    professions: {
        massage: { label: 'Massage therapist', description: 'Soft tissue, pressure and home care' },
        physio: { label: 'Physiotherapist', description: 'Function, exercise and goals' },
        chiro: { label: 'Chiropractor', description: 'Spinal levels, adjustments and PART' },
        acupuncture: { label: 'Acupuncturist', description: 'Points, tongue, pulse and pattern' },
    },
    formats: {
        SOAP: { label: 'SOAP', description: 'Subjective, Objective, Assessment, Plan' },
        SOAP_GOALS: { label: 'SOAP with goals', description: 'SOAP, plus a section for goals' },
        DAP: { label: 'DAP', description: 'Data, Assessment, Plan' },
        CARE: { label: 'CARE', description: 'Condition, Action, Response, Evaluation' },
        NARRATIVE: { label: 'Narrative', description: 'One section, in your own order' },
    },
    errors: {
        nameRequired: 'Enter the name of your practice.',
        practitionerNameRequired: 'Enter the name you sign notes with.',
    },
} as const;
