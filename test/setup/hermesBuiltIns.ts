// Hermes lacks these built-ins. Without them, code that would throw on a phone fails in Jest too.
const MISSING_BUILT_INS = [
    [Array.prototype, 'toSorted'],
    [Array, 'fromAsync'],
    [Object, 'groupBy'],
    [Map, 'groupBy'],
    [Intl, 'PluralRules'],
    [Intl, 'RelativeTimeFormat'],
    [Intl, 'ListFormat'],
    [Intl, 'Segmenter'],
] as const;

for (const [owner, propertyName] of MISSING_BUILT_INS) {
    Reflect.deleteProperty(owner, propertyName);
}
