export { MetronomeScreen as default } from '@/src/tools/metronome/MetronomeScreen';
