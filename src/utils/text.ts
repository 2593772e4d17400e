/** Displayed for a value that was not entered. */
export const BLANK_VALUE = '–';

/** "SOAP · 12 Jan · 60 min". Falsy elements are omitted. */
export function joinDetails(details: readonly (string | false | 0 | null | undefined)[]): string {
    return details.filter(Boolean).join(' · ');
}

export function preventLineBreaks(text: string): string {
    return text.replaceAll(' ', '\u00a0');
}

/** `maxLength` is in code points and excludes the ellipsis. */
export function truncateText(text: string, maxLength: number): string {
    const codePoints = [...text];
    return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength).join('')}…` : text;
}

export function capitalizeText(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}
