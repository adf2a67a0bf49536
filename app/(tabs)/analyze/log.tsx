export { FeedbackLogScreen as default } from '@/src/analyzer/FeedbackLogScreen';
