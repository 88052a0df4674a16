export { BreakFormScreen as default } from "@/features/breaks/break-form-screen";
