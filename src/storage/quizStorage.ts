import { type QuizResult, quizResultSchema } from '@/logic/quiz';

import type { Database } from './database';
import { createRecordStorage, type RecordStorage } from './recordStorage';

export function createQuizStorage(database: Database): RecordStorage<QuizResult> {
  return createRecordStorage(database, 'quizResult/', quizResultSchema);
}
