export { TunerScreen as default } from '@/src/tools/tuner/TunerScreen';
