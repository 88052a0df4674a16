export { VoiceScreen as default } from "@/features/voice/voice-screen";
