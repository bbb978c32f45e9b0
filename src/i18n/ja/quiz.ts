import type { quiz as english } from '../en/quiz';
import type { Translation } from '../translation';

export const quiz: Translation<typeof english> = {
  title: '自転車クイズ',
  bestScore: 'ベスト {{score}}/{{total}}',
  card: {
    summary: 'ルール・マナー・豆知識から{{total}}問を出題。',
    action: '挑戦する',
  },
};
