export { type Day, type Span, daysOf } from "./days";
export { type Pattern, findPattern, isLong } from "./find-pattern";
export { type Copy, type CopyContext, startCopy, tapDay } from "./offers/copy";
export { knownUntilOf } from "./offers/known-until";
export { withBreak } from "./offers/new-year-break";
export { type Offer, type Suggestion, decline, suggest } from "./offers/suggest";
