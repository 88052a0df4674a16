/** The signs on a calendar day that was changed, and on one whose collections are in doubt. */
export const SIGNS = { changed: "*", check: "?" };
