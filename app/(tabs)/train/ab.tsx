export { AbScreen as default } from '@/src/training/ab/AbScreen';
