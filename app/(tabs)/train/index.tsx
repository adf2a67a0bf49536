export { TrainScreen as default } from '@/src/training/TrainScreen';
