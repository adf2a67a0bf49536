export { SavedResultScreen as default } from '@/src/check/history/SavedResultScreen';
