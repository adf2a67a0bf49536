export { CheckStartScreen as default } from '@/src/check/CheckStartScreen';
