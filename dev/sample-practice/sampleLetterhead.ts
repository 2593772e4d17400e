import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { DataContext } from '../../src/database/dataContext';
import { updateBillingSettings } from '../../src/features/billing/billingSettingsRepository';
import { replaceLogo, replaceSignature } from '../../src/features/billing/settings/practiceImages';
import { updatePractice } from '../../src/features/practice/practiceRepository';
import { encodeSignature, type SignatureStroke } from '../../src/utils/signature';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240" viewBox="0 0 96 96">
    <circle cx="48" cy="48" r="48" fill="#1F4E5F"/>
    <path d="M31 48a17 17 0 0 1 34 0z" fill="#F2B880"/>
    <path d="M20 58q7-6 14 0t14 0 14 0 14 0M27 70q7-6 14 0t14 0 14 0" fill="none" stroke="#FFF"
        stroke-width="3.5" stroke-linecap="round"/>
</svg>`;

/** Each stroke is a list of "x,y" points. */
const SIGNATURE_STROKES = [
    '92,104 80,160 66,212',
    '56,116 112,92 152,128 130,188 62,212 48,198',
    '190,110 188,170 198,208 226,146 236,206 266,160 282,96',
    '280,200 312,130 308,104 296,204 318,170 330,202 352,174 356,202 384,120 382,200 416,160 ' +
        '426,108 402,250 412,196 440,174 444,200 472,176 462,172 472,200 506,116 500,198 560,172',
    '356,148 440,138',
];

function parseStroke(text: string): SignatureStroke {
    return text.split(' ').map((pair) => {
        const [x = 0, y = 0] = pair.split(',').map(Number);
        return { x, y };
    });
}

export async function addSampleLetterhead(context: DataContext): Promise<void> {
    await updatePractice(context, {
        letterheadText:
            '410 Harbour Way, Suite 2\nPortland, OR 97209\n(503) 555-0100 · dana@example.com',
        npi: '1234567893',
        taxId: '12-3456789',
    });
    await updateBillingSettings(context, {
        licenceText: 'Oregon LMT licence 24817',
        currencyCode: 'USD',
    });
    await replaceLogo(context, { bytes: utf8ToBytes(LOGO_SVG), mimeType: 'image/svg+xml' });
    await replaceSignature(context, encodeSignature(SIGNATURE_STROKES.map(parseStroke)));
}
