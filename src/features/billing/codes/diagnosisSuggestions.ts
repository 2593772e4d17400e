import type { DataContext } from '../../../database/dataContext';
import { sql } from '../../../database/kysely';
import { normalizeSearchText } from '../../../utils/searchText';
import { parseDiagnosisCode } from './diagnosisCode';
import { STARTER_DIAGNOSES } from './starterDiagnoses';

const RECENT_INVOICE_COUNT = 2_000;

export interface DiagnosisSuggestion {
    code: string;
    source: 'typed' | 'used' | 'starter';
}

/** The codes on the practice's recent invoices, most recently used first. */
export async function listUsedDiagnosisCodes({ database }: DataContext): Promise<string[]> {
    const { rows } = await sql<{ code: string }>`
        SELECT diagnosis.value AS code
        FROM (
            SELECT number, icd10 FROM invoice WHERE voided_at IS NULL
            ORDER BY number DESC LIMIT ${RECENT_INVOICE_COUNT}
        ) AS recent, json_each(recent.icd10) AS diagnosis
        GROUP BY code ORDER BY max(recent.number) DESC, code
    `.execute(database);
    return rows.map(({ code }) => code);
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
