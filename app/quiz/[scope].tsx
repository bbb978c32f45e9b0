export { QuizRoundScreen as default } from '@/screens/quiz/QuizRoundScreen';
