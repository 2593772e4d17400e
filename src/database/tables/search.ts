/** Each has the FTS5 index `search_<name>` and the rowid mapping `search_<name>_position`. */
export const SEARCHABLE_TABLE_NAMES = ['client', 'note', 'addendum', 'form_response'] as const;

export type SearchableTableName = (typeof SEARCHABLE_TABLE_NAMES)[number];
