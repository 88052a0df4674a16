export { HouseholdScreen as default } from "@/features/household/household-screen";
