import { compareQuizResults, type QuizResult } from '@/logic/quiz';
import { createQuizStorage } from '@/storage/quizStorage';

import { createRecordStore, type RecordStore } from './recordStore';
import type { StoreContext } from './storeContext';

/** Holds the completed rounds, oldest first. */
export type QuizStore = RecordStore<QuizResult>;

export function createQuizStore({ database, runWrite }: StoreContext): QuizStore {
  return createRecordStore(runWrite, createQuizStorage(database), compareQuizResults);
}
