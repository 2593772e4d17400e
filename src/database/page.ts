export interface Page {
    offset: number;
    limit: number;
}

export interface CountedPage<Item> {
    items: Item[];
    /** The item count of all pages. */
    totalCount: number;
}

export const PAGE_SIZE = 50;

export const FIRST_PAGE: Page = { offset: 0, limit: PAGE_SIZE };
