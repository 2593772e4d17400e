import { normalizeSearchText } from '../../../utils/searchText';
import { parseDiagnosisCode } from '../diagnosisCode';
import { STARTER_DIAGNOSES } from './starterDiagnoses';

export interface DiagnosisSuggestion {
    code: string;
    source: 'typed' | 'used' | 'starter';
}

function normalizeDiagnosisText(text: string): string {
    return normalizeSearchText(text).replaceAll('.', '');
}

/** Matches by code or title. A well-formed `searchText` comes first, even if it is unknown. */
export function suggestDiagnoses(
    searchText: string,
    usedCodes: readonly string[],
): DiagnosisSuggestion[] {
    const tokens = normalizeDiagnosisText(searchText).split(' ');
    const matchingCodes = [...usedCodes, ...Object.keys(STARTER_DIAGNOSES)].filter((code) => {
        const text = normalizeDiagnosisText(`${code} ${STARTER_DIAGNOSES[code] ?? ''}`);
        return tokens.every((token) => text.includes(token));
    });
    const typedCode = parseDiagnosisCode(searchText);
    const codes = new Set(typedCode === null ? matchingCodes : [typedCode, ...matchingCodes]);

    return [...codes].map((code) => {
        const defaultSource = code in STARTER_DIAGNOSES ? 'starter' : 'typed';
        return { code, source: usedCodes.includes(code) ? 'used' : defaultSource };
    });
}
