/** The path of a validation error that belongs to the whole form and not to one field. */
export const FORM_ERROR_PATH = 'form';

/** The indexes of the keys that repeat an earlier key. */
export function findDuplicateIndexes(keys: readonly string[]): number[] {
    return keys.flatMap((key, index) => (keys.indexOf(key) < index ? [index] : []));
}

/** Groups are in order of first appearance. */
export function groupRows<Row>(
    rows: readonly Row[],
    getKey: (row: Row) => string,
): [Row, ...Row[]][] {
    const groups = new Map<string, [Row, ...Row[]]>();
    for (const row of rows) {
        const group = groups.get(getKey(row));
        groups.set(getKey(row), group ? [...group, row] : [row]);
    }
    return [...groups.values()];
}
