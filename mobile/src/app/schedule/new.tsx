export { NewTypeScreen as default } from "@/features/editor/editor-screen";
