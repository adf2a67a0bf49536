export { TakeScreen as default } from '@/src/recording/TakeScreen';
