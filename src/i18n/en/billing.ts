export const billing = {
    kinds: { receipt: 'Receipt', superbill: 'Superbill' },
    statuses: { paid: 'Paid', partlyPaid: 'Part paid', unpaid: 'Unpaid', void: 'Void' },
    paymentMethods: {
        card: 'Card',
        cash: 'Cash',
        transfer: 'Bank transfer',
        cheque: 'Cheque',
        hsa: 'HSA or FSA',
        other: 'Other',
    },
    placesOfService: {
        '11': 'Office',
        '12': 'Client’s home',
        '10': 'Telehealth, client at home',
        '02': 'Telehealth, client elsewhere',
        '99': 'Other place',
    },
    errors: {
        cpt: 'A CPT code has 5 letters or digits.',
        cptRequired: 'A superbill needs a CPT code for each service.',
        pointers: 'Link each service to between 1 and {{max}} of the diagnoses.',
        linesRequired: 'Add at least one service.',
        diagnosisCount: 'An invoice holds up to {{max}} diagnosis codes.',
        diagnosisCode: '“{{text}}” isn’t an ICD-10 code. Codes look like M54.2 or S13.4XXA.',
        numberInvalid: 'Enter a whole number of up to 9 digits, starting from 1.',
        numberUsed: 'Numbers up to {{lastNumber}} are taken. Enter {{minNumber}} or higher.',
    },
} as const;
