export { VoiceScreen as default } from '@/src/check/voice/VoiceScreen';
