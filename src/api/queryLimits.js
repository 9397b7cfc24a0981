/** The length of a paged list's first page. */
export const PAGE_SIZE = 20;

/** The bound on every list that is not paged: a club's layout, its menu, or one night. */
export const MAX_LIST_LENGTH = 1000;
