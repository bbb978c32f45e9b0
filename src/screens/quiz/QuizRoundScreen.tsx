import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RoundPlayer } from '@/components/quiz/RoundPlayer';
import { quizScopeSchema } from '@/logic/quizDraw';

import { NotFoundScreen } from '../app/NotFoundScreen';

export function QuizRoundScreen(): ReactElement {
  const { data: scope } = quizScopeSchema.safeParse(useLocalSearchParams().scope);
  return scope ? <RoundPlayer key={scope} scope={scope} /> : <NotFoundScreen />;
}
