/** The path of a validation error that belongs to the whole form and not to one field. */
export const FORM_ERROR_PATH = 'form';

/** The indexes of the keys that repeat an earlier key. */
export function findDuplicateIndexes(keys: readonly string[]): number[] {
    return keys.flatMap((key, index) => (keys.indexOf(key) < index ? [index] : []));
}
