export { SpeakerCheckScreen as default } from '@/src/tools/speaker-check/SpeakerCheckScreen';
