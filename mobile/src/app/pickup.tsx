export { PickupScreen as default } from "@/features/day/pickup-screen";
