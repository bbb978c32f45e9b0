import type { history as english } from '../en/history';
import type { Translation } from '../translation';

export const history: Translation<typeof english> = {
  title: '走行履歴',
  distance: '{{km}} km',
  warningCount_other: '警告{{count}}回',
  noWarnings: '警告なし',
  interrupted: '中断',
  stats: {
    km: 'km',
    time: '時間',
    kcal: 'kcal',
    warnings: '警告',
    average: '平均 km/h',
    maximum: '最高 km/h',
    withinReference: '基準速度内',
  },
  lastRide: {
    title: '前回の走行・{{day}} {{time}}',
    today: '今日',
    yesterday: '昨日',
    description: '{{title}}、{{km}} km、{{duration}}、{{kcal}} kcal、{{warnings}}',
  },
  cap: {
    nearTitle: '履歴 {{rideCount}} / {{maxCount}}件',
    nearMessage: '{{maxCount}}件を超えると、古い記録から順に削除されます。',
    fullTitle: '履歴が上限の{{maxCount}}件です',
    fullMessage: '次の走行を保存すると、{{date}}の記録（{{km}}km）が削除されます。',
    backUp: 'バックアップする',
  },
  empty: {
    title: 'まだ記録がありません',
    message: '「スタート」を押して走ると、ルートや速度がここに残ります。',
    action: '走行画面へ',
  },
  totals: {
    period: '集計期間',
    rideCount_other: '走行{{count}}回',
    range: '{{firstDay}}〜{{lastDay}}',
    week: { name: '週', current: '今週', previous: '前の週', next: '次の週' },
    month: { name: '月', current: '今月', previous: '前の月', next: '次の月' },
    chart: '日ごとの走行距離のグラフ',
    longestDay: '最も走った日：{{date}} {{km}} km',
    noRides: 'この期間の記録はありません',
  },
  deletion: {
    title: 'この記録を削除しますか？',
    message: '{{date}}の記録（{{km}}km）とルートを削除します。元には戻せません。',
    done: '記録を削除しました',
    hint: '左にスワイプすると削除できます。',
  },
  summary: {
    title: '{{weekday}}の走行',
    period: '{{start}}〜{{end}}',
    delete: 'この記録を削除',
    interruptedTitle: '記録が中断されました',
    interruptReasons: {
      none: '記録が途中で止まりました。{{time}}までは保存済みです。',
      heat: '端末が高温になりました。{{time}}までは保存済みです。',
      background: '走行中にアプリが終了しました。{{time}}までは保存済みです。',
      gps: '位置情報を取得できなくなりました。{{time}}までは保存済みです。',
    },
  },
  route: {
    description: '{{km}} kmの走行ルートの図',
    start: '出発',
    finish: '到着',
    overspeed: '速度超過',
    scaleMetres: '{{metres}} m',
    loading: 'ルートを読み込み中…',
    empty: {
      title: 'ルートの記録がありません',
      message: '走行中に現在地を取得できませんでした。次回は空の見える場所で始めてください。',
    },
    missing: {
      title: 'ルートを表示できません',
      message: 'ルートのデータが見つからないか、壊れています。距離や時間の記録は無事です。',
    },
    failed: {
      title: 'ルートを読み込めませんでした',
      message: 'データは消えていません。',
    },
  },
  speed: {
    title: '速度',
    reference: '基準速度 {{kmh}} km/h',
    description: '速度のグラフ：平均 {{average}} km/h、最高 {{maximum}} km/h',
    above: '基準速度を超えた時間：{{minutes}}分{{seconds}}秒',
    aboveUnderMinute: '基準速度を超えた時間：{{seconds}}秒',
    within: '最後まで基準速度内で走りました。',
  },
  events: {
    title: '速度超過（{{eventCount}}回）',
    details: '{{time}}・最高 {{kmh}} km/h',
    suspect: 'GPS不安定・誤検知の可能性',
    none: '速度の警告なし',
    showAll: '{{eventCount}}件すべて表示',
  },
  share: {
    action: 'GPXで共有',
    trackName: 'ちりんの走行記録 {{date}}',
    failedTitle: '共有できませんでした',
    failedMessage:
      '端末の空き容量が足りない可能性があります。空きを増やして、もう一度お試しください。',
  },
};
