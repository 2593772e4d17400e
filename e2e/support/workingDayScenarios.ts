import type { PlaywrightTestOptions } from '@playwright/test';

import type { AppPage } from './AppPage';

export interface WorkingDayScenario {
    profession: string;
    format: string;
    browserOptions: Partial<PlaywrightTestOptions>;
    /** Selected in Settings, because a browser's locale has no currency. */
    currencyLabel?: string;
    /** 3 April 1985, as the client types it. */
    birthDateInput: string;
    flaggedAnswer: { question: string; details: string };
    mark: { symbolName: string; regionName: string };
    chipLabels: string[];
    /** The section that Compose writes its findings to. */
    findingsSection: string;
    /** `keystrokes` contain one of the profession's default abbreviations. */
    typedInput: { section: string; keystrokes: string };
    measureTitle: string;
    fillMeasure: (app: AppPage) => Promise<void>;
    invoice: { kind: 'Receipt' | 'Superbill'; lineFields: Record<string, string> };
    expected: { finding: string; typedText: string; birthDate: string; total: string };
}

export const WORKING_DAY_SCENARIOS: WorkingDayScenario[] = [
    {
        profession: 'Massage therapist',
        format: 'CARE',
        browserOptions: {},
        birthDateInput: '04031985',
        flaggedAnswer: { question: 'Any allergy to oils, nuts or latex?', details: 'Almonds' },
        mark: { symbolName: 'Trigger point', regionName: 'Left upper trapezius' },
        chipLabels: ['Neck', 'Deep tissue', 'Heat'],
        findingsSection: 'Condition',
        typedInput: { section: 'Evaluation', keystrokes: 'Repeat MFR next time.' },
        measureTitle: 'Range of motion',
        async fillMeasure(app) {
            await app.pressControl('radio', 'Shoulder');
            await app.pressControl('checkbox', 'Abduction');
            await app.pressButton('Add 1 movement');
            await app.fillField('Shoulder abduction, active, left', '150');
        },
        invoice: {
            kind: 'Receipt',
            lineFields: { Description: 'Massage, 60 minutes', 'Fee per unit': '110' },
        },
        expected: {
            finding: 'Trigger point: left upper trapezius.',
            typedText: 'Repeat myofascial release next time.',
            birthDate: 'Apr 3, 1985',
            total: 'Total (USD) $110.00',
        },
    },
    {
        profession: 'Physiotherapist',
        format: 'SOAP with goals',
        browserOptions: { locale: 'en-GB', timezoneId: 'Europe/London' },
        currencyLabel: 'Pound sterling (GBP)',
        birthDateInput: '03041985',
        flaggedAnswer: { question: 'Surgery in the last six months?', details: 'Left knee' },
        mark: { symbolName: 'Tightness', regionName: 'Left rectus femoris' },
        chipLabels: ['Knee', 'Therapeutic exercise', 'Strength exercises'],
        findingsSection: 'Objective',
        typedInput: { section: 'Plan', keystrokes: 'Progress the HEP weekly.' },
        measureTitle: 'Muscle test',
        async fillMeasure(app) {
            await app.fillField('Search or type a muscle', 'quads');
            await app.pressButton(/^Quadriceps/);
            await app.pressControl('radio', 'Quadriceps, left, 3');
        },
        invoice: {
            kind: 'Receipt',
            lineFields: { Description: 'Initial assessment', 'Fee per unit': '£65' },
        },
        expected: {
            finding: 'Tightness: left rectus femoris.',
            typedText: 'Progress the home exercise plan weekly.',
            birthDate: '3 Apr 1985',
            total: 'Total (GBP) £65.00',
        },
    },
    {
        profession: 'Chiropractor',
        format: 'DAP',
        browserOptions: { viewport: { width: 1180, height: 820 } },
        birthDateInput: '04031985',
        flaggedAnswer: { question: 'Do you take blood thinners?', details: 'Warfarin' },
        mark: { symbolName: 'Subluxation', regionName: 'Left T4' },
        chipLabels: ['Thoracic spine', 'Diversified adjustment', 'Ice'],
        findingsSection: 'Data',
        typedInput: { section: 'Plan', keystrokes: 'Recheck the T/S weekly.' },
        measureTitle: 'PART grid',
        async fillMeasure(app) {
            await app.pressControl('checkbox', 'Thoracic, Pain');
            await app.pressControl('checkbox', 'T4');
        },
        invoice: {
            kind: 'Superbill',
            lineFields: { Description: 'Adjustment', 'CPT code': '98940', 'Fee per unit': '70' },
        },
        expected: {
            finding: 'Subluxation: left T4.',
            typedText: 'Recheck the thoracic spine weekly.',
            birthDate: 'Apr 3, 1985',
            total: 'Total (USD) $70.00',
        },
    },
    {
        profession: 'Acupuncturist',
        format: 'Narrative',
        browserOptions: {},
        birthDateInput: '04031985',
        flaggedAnswer: { question: 'Have you ever felt faint around needles?', details: 'Once' },
        mark: { symbolName: 'Needle', regionName: 'Left tibialis anterior' },
        chipLabels: ['Legs', 'Body acupuncture', 'Rest today'],
        findingsSection: 'Narrative',
        typedInput: { section: 'Narrative', keystrokes: ' Used CNT at ST36.' },
        measureTitle: 'PSFS',
        async fillMeasure(app) {
            await app.fillField('Activity 1', 'Gardening');
            await app.tapSlider('Rating for activity 1', 4);
        },
        invoice: {
            kind: 'Receipt',
            lineFields: { Description: 'Acupuncture', 'Fee per unit': '95.5' },
        },
        expected: {
            finding: 'Needle: left tibialis anterior.',
            typedText: 'Used clean needle technique at ST36.',
            birthDate: 'Apr 3, 1985',
            total: 'Total (USD) $95.50',
        },
    },
];
