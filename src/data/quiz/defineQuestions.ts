import type { LocalizedText } from '@/logic/language';
import { FALSE_INDEX, type QuizQuestion, type QuizTopic, TRUE_INDEX } from '@/logic/quizQuestion';

type QuestionContent = Omit<QuizQuestion, 'topic' | 'type' | 'options' | 'answerIndex'>;
type StatementEntry = QuestionContent & { isTrue: boolean };
type ChoiceEntry = QuestionContent & {
  answer: LocalizedText;
  distractors: [LocalizedText, LocalizedText];
};

const TRUE_FALSE_OPTIONS: readonly LocalizedText[] = [
  { ja: '正しい', en: 'True' },
  { ja: '誤り', en: 'False' },
];

function toStatement(topic: QuizTopic, { isTrue, ...content }: StatementEntry): QuizQuestion {
  const answerIndex = isTrue ? TRUE_INDEX : FALSE_INDEX;
  return { ...content, topic, type: 'truefalse', options: TRUE_FALSE_OPTIONS, answerIndex };
}

function toChoiceQuestion(topic: QuizTopic, entry: ChoiceEntry): QuizQuestion {
  const { answer, distractors, ...content } = entry;
  return { ...content, topic, type: 'choice3', options: [answer, ...distractors], answerIndex: 0 };
}

/** Builds a topic's questions from `entries` that state the answer itself rather than its index. */
export function defineQuestions(
  topic: QuizTopic,
  entries: readonly (StatementEntry | ChoiceEntry)[],
): QuizQuestion[] {
  return entries.map((entry) =>
    'isTrue' in entry ? toStatement(topic, entry) : toChoiceQuestion(topic, entry),
  );
}
