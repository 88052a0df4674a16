export { UnsavedTypeScreen as default } from "@/features/editor/editor-screen";
