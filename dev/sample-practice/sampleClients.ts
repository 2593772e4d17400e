import type { NewClient } from '../../src/features/clients/clientRepository';

interface SampleClient {
    details: NewClient;
    /** Days from today, ascending. Negative offsets are past visits. */
    visitDayOffsets: number[];
    /** Local time of each visit, as HH:mm. */
    visitTime: string;
}

export const SAMPLE_CLIENTS = {
    maya: {
        details: {
            firstName: 'Maya',
            lastName: 'Okafor',
            dob: '1985-03-14',
            phone: '(503) 555-0142',
            email: 'maya.okafor@example.com',
            address: '218 Alder Street\nPortland, OR 97204',
            emergencyContact: 'Daniel Okafor, (503) 555-0177',
            insuranceMemberId: 'PHP-4471902',
            alert: 'Nut allergy. Use grapeseed oil.',
            rebookDays: 14,
        },
        visitDayOffsets: [-70, -56, -42, -28, -14, 0],
        visitTime: '10:30',
    },
    tom: {
        details: {
            firstName: 'Tom',
            lastName: 'Lindqvist',
            dob: '1972-09-02',
            phone: '(503) 555-0118',
            email: 'tom.lindqvist@example.com',
            rebookDays: 14,
        },
        visitDayOffsets: [-42, -28, -14, 0],
        visitTime: '09:00',
    },
    priya: {
        details: { firstName: 'Priya', lastName: 'Raman', phone: '(971) 555-0163' },
        visitDayOffsets: [0],
        visitTime: '13:15',
    },
    jonas: {
        details: {
            firstName: 'Jonas',
            lastName: 'Beck',
            dob: '1991-06-21',
            phone: '(503) 555-0129',
            email: 'jonas.beck@example.com',
            rebookDays: 21,
        },
        visitDayOffsets: [-90, -69, -48, -27],
        visitTime: '16:00',
    },
    elena: {
        details: {
            firstName: 'Elena',
            lastName: 'Castro',
            dob: '1968-11-30',
            phone: '(503) 555-0155',
            rebookDays: 14,
        },
        visitDayOffsets: [-57, -43, -29, -15],
        visitTime: '11:00',
    },
    siobhan: {
        details: {
            firstName: 'Siobhán',
            lastName: 'O’Brien',
            dob: '1994-02-08',
            phone: '+44 7700 900123',
            email: 'siobhan.obrien@example.com',
            alert: 'Pregnant. Side-lying only.',
            rebookDays: 21,
        },
        visitDayOffsets: [-40, -19, 2],
        visitTime: '14:30',
    },
    wei: {
        details: {
            firstName: 'Wei',
            lastName: 'Zhang',
            dob: '1988-07-17',
            phone: '(971) 555-0104',
            email: 'wei.zhang@example.com',
            rebookDays: 28,
        },
        visitDayOffsets: [-83, -55, -27, 1],
        visitTime: '09:30',
    },
    harold: {
        details: {
            firstName: 'Harold',
            lastName: 'Finch',
            dob: '1949-04-05',
            phone: '(503) 555-0190',
            emergencyContact: 'June Finch, (503) 555-0191',
            alert: 'Takes warfarin. Light pressure only.',
            rebookDays: 28,
        },
        visitDayOffsets: [-137, -109, -81, -53, -25, 3],
        visitTime: '10:00',
    },
    amara: {
        details: {
            firstName: 'Amara',
            lastName: 'Diallo',
            dob: '1997-12-12',
            phone: '(971) 555-0137',
            email: 'amara.diallo@example.com',
        },
        visitDayOffsets: [-23, -2],
        visitTime: '17:00',
    },
    lukasz: {
        details: {
            firstName: 'Łukasz',
            lastName: 'Nowak',
            dob: '1983-01-26',
            phone: '(503) 555-0171',
            rebookDays: 7,
        },
        visitDayOffsets: [-20, -13, -6, 1],
        visitTime: '12:00',
    },
    noah: {
        details: {
            firstName: 'Noah',
            lastName: 'Feldman',
            dob: '2011-05-19',
            phone: '(503) 555-0186',
            emergencyContact: 'Rachel Feldman (mother), (503) 555-0186',
        },
        visitDayOffsets: [-15, -1],
        visitTime: '15:45',
    },
    grace: {
        details: {
            firstName: 'Grace',
            lastName: 'Thompson',
            dob: '1979-08-23',
            phone: '(503) 555-0112',
            email: 'grace.thompson@example.com',
        },
        visitDayOffsets: [-160, -130, -100],
        visitTime: '13:00',
    },
} satisfies Record<string, SampleClient>;

export type SampleClientKey = keyof typeof SAMPLE_CLIENTS;
