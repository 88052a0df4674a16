export { PrintSheet as default } from "@/features/calendar/print/print-sheet";
