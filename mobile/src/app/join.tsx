export { JoinScreen as default } from "@/features/household/join-screen";
