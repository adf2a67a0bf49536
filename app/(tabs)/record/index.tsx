export { RecordScreen as default } from '@/src/recording/RecordScreen';
