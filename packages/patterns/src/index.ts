export { type Day, daysOf } from "./days";
export { type Pattern, findPattern, isLong } from "./find-pattern";
