import type { QuizQuestion } from '@/logic/quizQuestion';

import { conduct } from './conduct';
import { equipment } from './equipment';
import { incidents } from './incidents';
import { junctions } from './junctions';
import { manners } from './manners';
import { roads } from './roads';
import { signs } from './signs';
import { tickets } from './tickets';
import { trivia } from './trivia';

export const QUESTION_BANK: readonly QuizQuestion[] = [
  ...roads,
  ...junctions,
  ...signs,
  ...equipment,
  ...manners,
  ...conduct,
  ...tickets,
  ...incidents,
  ...trivia,
];
