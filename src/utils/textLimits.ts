/** Maximum lengths of user text, in UTF-16 code units. */
export const TEXT_LIMITS = {
    /** Names, labels and other single-line values. */
    line: 200,
    /** Addresses, comments, captions and form answers. */
    paragraph: 5_000,
    /** Note sections, addenda and consent wording. */
    document: 50_000,
} as const;
