/** What marks a day that was changed, and one whose collections are in doubt. */
export const SIGNS = { changed: "*", check: "?" };
