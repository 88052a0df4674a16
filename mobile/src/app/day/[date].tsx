export { DaySheet as default } from "@/features/calendar/day-sheet";
