import type { CalendarDate } from '../../utils/dates';
import type { TextSegment } from './snippet';

export const SEARCH_GROUP_NAMES = ['clients', 'notes', 'addenda', 'forms'] as const;

export type SearchGroupName = (typeof SEARCH_GROUP_NAMES)[number];

export interface SearchResult {
    /** The id of the record that the result opens. An addendum opens its note. */
    targetId: string;
    clientName: string;
    date: CalendarDate | null;
    status: 'archived' | 'draft' | 'enteredInError' | null;
    snippet: TextSegment[];
}

export interface SearchGroup {
    name: SearchGroupName;
    results: SearchResult[];
    hasMore: boolean;
}
