export { CompareScreen as default } from '@/src/check/compare/CompareScreen';
