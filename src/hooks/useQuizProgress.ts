import { useMemo } from 'react';
import { useStore } from 'zustand';

import { QUESTION_BANK } from '@/data/quiz';
import { getBestScore } from '@/logic/quiz';
import {
  getLatestOutcomes,
  getMistakes,
  getTopicProgress,
  type TopicProgress,
} from '@/logic/quizProgress';

import { useStores } from './appContext';

type QuizProgress = { bestScore: number | null; mistakeCount: number; topics: TopicProgress[] };

export function useQuizProgress(): QuizProgress {
  const results = useStore(useStores().quiz, ({ records }) => records);
  return useMemo(() => {
    const outcomes = getLatestOutcomes(results);
    return {
      bestScore: getBestScore(results),
      mistakeCount: getMistakes(QUESTION_BANK, outcomes).length,
      topics: getTopicProgress(QUESTION_BANK, outcomes),
    };
  }, [results]);
}
