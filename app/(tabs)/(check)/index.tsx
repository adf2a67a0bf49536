export { CheckStartScreen as default } from '@/src/check/start/CheckStartScreen';
