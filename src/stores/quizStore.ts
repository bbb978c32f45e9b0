import type { StoreContext } from './storeContext';

export type QuizStore = { load(): Promise<void> };

export function createQuizStore(_context: StoreContext): QuizStore {
  return { load: async () => undefined };
}
