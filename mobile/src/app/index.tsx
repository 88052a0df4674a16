export { Entry as default } from "@/features/shell/entry";
