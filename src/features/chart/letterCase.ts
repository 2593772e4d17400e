/** Proper nouns that begin the names of techniques and body areas. */
const PROPER_NOUNS = new Set(
    `Achilles Activator Alexander Ayurvedic Balinese Bobath Bowen Chinese Cox Cyriax Epley Esalen
    Feldenkrais Gonstead Graston Hawaiian Indian Japanese Kaltenborn Kinesio Korean Logan Maitland
    McKenzie Mulligan Nimmo Pilates Reiki Rolfing Russian Schroth Swedish Thai Thompson Trager Tung
    Vodder Webster`.split(/\s+/),
);

const SENTENCE_CASE_PATTERN = /^(\p{Lu}\p{Ll}+)\P{Lu}*$/u;

/** "Deep tissue" becomes "deep tissue". Acronyms, title case and proper nouns are unchanged. */
export function toMidSentenceCase(text: string): string {
    const firstWord = SENTENCE_CASE_PATTERN.exec(text)?.[1];
    return firstWord === undefined || PROPER_NOUNS.has(firstWord) ? text : text.toLowerCase();
}
