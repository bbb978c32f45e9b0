import type { quiz as english } from '../en/quiz';
import type { Translation } from '../translation';

export const quiz: Translation<typeof english> = {
  title: '自転車クイズ',
  start: 'クイズをはじめる',
  bestScore: 'ベスト {{score}}/{{total}}',
  source: '出典：{{sources}}',
  sourceSeparator: '、',
  contentDate:
    '{{date}}時点の法令に基づいています。都道府県によって異なるルールもあります。法的な助言ではありません。',
  card: {
    summary: 'ルール・マナー・豆知識から{{total}}問を出題。',
    action: '挑戦する',
  },
  greeting: {
    first: '自転車のルールを\n{{total}}問で腕だめし！',
    again: 'おかえり！\n今日も挑戦しよう。',
  },
  stats: { best: 'ベストスコア', learned: '覚えた問題' },
  mistakes: {
    title: 'まちがいを復習',
    count_other: '残り{{count}}問',
    emptyTitle: '復習する問題はありません',
    emptyMessage: 'まちがえた問題は、正解するまでここで復習できます。',
  },
  progress: {
    title: '分野別の進み具合',
    hint: '分野を選んで練習できます。練習はベストスコアに含まれません。',
    label: '{{topic}}、{{questionCount}}問中{{correctCount}}問正解',
  },
  topics: {
    roads: '走る場所',
    junctions: '信号と交差点',
    signs: '道路標識',
    equipment: 'ライトと装備',
    manners: 'マナー',
    conduct: '身近な危険',
    tickets: '青切符',
    incidents: '事故と保険',
    trivia: '豆知識',
  },
  round: {
    position: '{{total}}問中{{number}}問目',
    practiceTopic: '練習・{{topic}}',
    correct: '正解！',
    wrong: 'ざんねん、不正解',
    next: '次へ',
    seeResult: '結果を見る',
  },
  option: {
    correct: '{{label}}、正解',
    wrong: '{{label}}、あなたの回答、不正解',
    unselected: '{{label}}、未選択',
  },
  leave: {
    title: 'クイズをやめますか？',
    message: '途中でやめると採点されず、ここまでの回答も残りません。',
    confirm: 'やめる',
    cancel: '続ける',
  },
  result: {
    title: '結果',
    score: '{{total}}問中{{score}}問正解',
    grade: { perfect: '全問正解！', good: 'よくできました！', low: '少しずつ覚えよう！' },
    newBest: 'ベスト更新 {{score}}/{{total}}',
    practiceNote: '練習はベストスコアに含まれません。',
    missed: 'まちがえた問題',
    answer: '答え：{{answer}}',
    retry: 'もう一度',
    done: '終わる',
    unsavedTitle: 'この結果は未保存です',
    unsavedMessage: '端末の空き容量を増やしてから、保存してください。',
  },
  rules: {
    title: 'ルールと反則金',
    search: 'ルールを検索',
    searchPlaceholder: 'スマホ、傘、信号など',
    clearSearch: '検索をクリア',
    matchCount_other: '{{count}}件',
    noMatch: {
      title: 'ルールが見つかりません',
      message:
        '「ライト」など、短い言葉で探してみてください。掲載しているのは主な違反だけで、ここにない行為も違反になることがあります。',
    },
    fiveRules: '自転車安全利用五則',
    blueTickets: {
      title: '青切符の反則金',
      summary: '2026年4月から、16歳以上が対象です。翌日から7日以内に仮納付すれば、起訴されません。',
    },
    redTickets: {
      title: '刑事手続きになる違反（赤切符）',
      summary: '次の違反や、事故を起こした違反は、反則金では済みません。',
    },
    amount: '{{yen, number}}円',
    amountRange: '{{min, number}}〜\n{{max, number}}円',
    penalty_other: '{{count}}年以下の拘禁刑または{{tenThousandYen}}万円以下の罰金',
  },
};
