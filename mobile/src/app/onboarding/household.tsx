export { SetupScreen as default } from "@/features/household/setup-screen";
