/** A three-character category, an optional dot and up to four more characters. */
const DIAGNOSIS_CODE_PATTERN = /^([A-Z]\d[0-9A-Z]|QA\d)\.?([0-9A-Z]{0,4})$/;

/** Returns the ICD-10 code in upper case with its dot, or null if `text` is not well formed. */
export function parseDiagnosisCode(text: string): string | null {
    const [, category, extension] = DIAGNOSIS_CODE_PATTERN.exec(text.trim().toUpperCase()) ?? [];
    if (category === undefined) {
        return null;
    }
    return extension ? `${category}.${extension}` : category;
}
