export { PastResultsScreen as default } from '@/src/check/history/PastResultsScreen';
