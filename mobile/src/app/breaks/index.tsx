export { BreaksScreen as default } from "@/features/breaks/breaks-screen";
