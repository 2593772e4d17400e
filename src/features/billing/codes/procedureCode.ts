import { MAX_MODIFIER_COUNT } from '../invoice';

/** Returns the five-character CPT or HCPCS code in upper case, or null. */
export function parseProcedureCode(text: string): string | null {
    const code = text.trim().toUpperCase();
    return /^[0-9A-Z]{5}$/.test(code) ? code : null;
}

/** Accepts "GP 59", "gp, 59", "-GP-59" and "GP59". Returns null for any other shape or count. */
export function parseModifiers(text: string): string[] | null {
    const tokens = text.toUpperCase().match(/[^\s,;:/-]{1,2}/g) ?? [];
    const modifiers = [...new Set(tokens)];
    const isValid =
        modifiers.length <= MAX_MODIFIER_COUNT &&
        modifiers.every((modifier) => /^[0-9A-Z]{2}$/.test(modifier));
    return isValid ? modifiers : null;
}
