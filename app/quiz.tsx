export { QuizScreen as default } from '@/src/training/quiz/QuizScreen';
