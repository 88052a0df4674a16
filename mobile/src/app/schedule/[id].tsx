export { EditTypeScreen as default } from "@/features/editor/editor-screen";
