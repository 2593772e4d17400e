export const notePrompts = {
    massage: {
        subjective: 'Where is it, since when, and what worsens or eases it?',
        objective: 'What did you see and feel, and what work did you do?',
        assessment: 'How did the client respond to the work?',
        goals: 'What does the client want to do more easily, and by when?',
        plan: 'What is the focus next time, and when? Any self-care?',
        data: 'What did the client report, what did you feel, and what work did you do?',
        condition: 'How is the client today? Note discomfort, tension and health changes.',
        action: 'Which techniques, pressure and positions did you use?',
        response: 'What changed in the tissue, breathing or comfort?',
        evaluation: 'What worked, and what do you suggest for next time?',
        narrative:
            'Describe the session: the client’s concerns, what you found, your work and the response.',
    },
    physio: {
        subjective:
            'How have symptoms and daily function changed? How are the home exercises going?',
        objective: 'Range, strength and tests. List each intervention with its minutes.',
        assessment: 'Response to treatment, progress and remaining limits.',
        goals: 'Short- and long-term goals, each with a measure and a target date.',
        plan: 'Frequency, progressions, home exercises and next reassessment.',
        data: 'Reported function, examination findings, and each intervention with its minutes.',
        condition: 'Current symptoms, function and examination findings.',
        action: 'Each intervention, with sets, repetitions and minutes.',
        response: 'Tolerance, and what changed on retest.',
        evaluation: 'Progress towards goals, and changes to the plan of care.',
        narrative:
            'Describe the visit: function, findings, interventions with minutes, response and next steps.',
    },
    chiro: {
        subjective: 'Chief complaint, onset, and change since the last visit.',
        objective: 'Pain, asymmetry, range and tone by level. Which segments did you adjust?',
        assessment: 'Your impression by level, and how effective care has been.',
        goals: 'Functional goals, each with an objective measure and a date.',
        plan: 'Visit frequency and duration, home care and next re-examination.',
        data: 'Complaint, findings by level, and the segments you adjusted.',
        condition: 'Complaint today, and findings by spinal level.',
        action: 'Segments adjusted, technique and other therapies.',
        response: 'Change in motion and pain after the adjustment.',
        evaluation: 'Progress under the care plan, and what comes next.',
        narrative:
            'Describe the visit: complaint, findings by level, adjustments, response and plan.',
    },
    acupuncture: {
        subjective: 'Main concern, and changes in sleep, digestion, energy and mood.',
        objective:
            'Tongue, pulse and palpation. Points with side, needles in and out, retention time.',
        assessment: 'Pattern, treatment principle, response and any adverse reaction.',
        goals: 'What should change over this course, and by which visit?',
        plan: 'Treatment frequency, points to consider next, and lifestyle advice.',
        data: 'Reported symptoms, tongue and pulse, points, needle count and retention time.',
        condition: 'Main concern today, with tongue, pulse and pattern.',
        action: 'Points with side, needles in and out, retention time, moxa or cupping.',
        response: 'De qi, change in symptoms and any adverse reaction.',
        evaluation: 'How is the pattern changing, and what comes next?',
        narrative:
            'Describe the visit: concerns, tongue and pulse, pattern, points, needle count and response.',
    },
} as const;
