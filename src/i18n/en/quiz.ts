export const quiz = {
  title: 'Cycling quiz',
  bestScore: 'Best {{score}}/{{total}}',
  card: {
    summary: '{{total}} questions on rules, manners and trivia.',
    action: 'Take the quiz',
  },
};
