export type SqlBoolean = 0 | 1;

/** Serialised JSON. The repository that owns the table parses it. */
export type JsonText = string;

export function toSqlBoolean(value: boolean): SqlBoolean {
    return value ? 1 : 0;
}
