import type { QuizResult } from './quiz';
import { QUIZ_TOPICS, type QuizQuestion, type QuizTopic } from './quizQuestion';

/** Maps the ID of each answered question to whether its latest answer was correct. */
export type LatestOutcomes = ReadonlyMap<string, boolean>;

export type TopicProgress = { topic: QuizTopic; correctCount: number; questionCount: number };

/** `results` must be ordered oldest first. */
export function getLatestOutcomes(results: readonly QuizResult[]): LatestOutcomes {
  return new Map(
    results.flatMap(({ answers }) =>
      answers.map(({ questionId, isCorrect }) => [questionId, isCorrect] as const),
    ),
  );
}

/** Returns the questions whose latest answer was wrong. */
export function getMistakes(
  questions: readonly QuizQuestion[],
  outcomes: LatestOutcomes,
): QuizQuestion[] {
  return questions.filter(({ id }) => outcomes.get(id) === false);
}

export function getTopicProgress(
  questions: readonly QuizQuestion[],
  outcomes: LatestOutcomes,
): TopicProgress[] {
  return QUIZ_TOPICS.map((topic) => {
    const topicQuestions = questions.filter((question) => question.topic === topic);
    return {
      topic,
      correctCount: topicQuestions.filter(({ id }) => outcomes.get(id)).length,
      questionCount: topicQuestions.length,
    };
  });
}
