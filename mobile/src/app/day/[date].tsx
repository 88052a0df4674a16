export { DaySheet as default } from "@/features/day/day-sheet";
