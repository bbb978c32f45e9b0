import type { ride as english } from '../en/ride';
import type { Translation } from '../translation';

export const ride: Translation<typeof english> = {
  start: 'スタート',
  light: 'ライト',
  alarm: 'ブザー',
  accident: '事故',
  history: '履歴',
  thisWeek: '今週',
  weekDistance: '{{distance}} km',
  weekRides_other: '{{count}}回',
  speedValue: '{{speed}} km/h',
  referenceSpeed: { label: '基準速度', decrease: '基準速度を下げる', increase: '基準速度を上げる' },
  access: {
    undetermined:
      '速度と距離を測るため、スタート時に位置情報の許可を求めます。記録は端末内に保存されます。',
    denied: {
      title: '位置情報の許可が必要です',
      message: '速度を測るために必要です。設定で「アプリの使用中」を許可してください。',
    },
    approximate: {
      title: '正確な位置情報がオフです',
      message: 'おおよその位置では速度を測れません。設定で「正確な位置情報」をオンにしてください。',
    },
    disabled: {
      title: '端末の位置情報がオフです',
      message: '端末の設定で位置情報をオンにしてください。',
    },
  },
  startFailure: {
    heat: {
      title: '端末が高温になっています',
      message: '日陰で冷ましてから、もう一度お試しください。',
    },
    tracking: {
      title: '記録を開始できませんでした',
      message: 'もう一度スタートを押してください。',
    },
  },
  interruption: {
    title: '記録が中断されました。{{time}}までのデータは保存済みです。',
    reasons: {
      background: '走行中にアプリが終了しました。',
      heat: '端末が高温になりました。',
      gps: '位置情報を取得できなくなりました。',
    },
    continue: '続きから記録',
    view: '記録を見る',
    dismiss: '閉じる',
  },
  unsaved: {
    title: '走行記録を保存できていません',
    message:
      '空き容量が足りない可能性があります。アプリを終了せずに空きを増やし、再試行してください。',
  },
  checkpointFailing: '保存できません。容量不足の可能性があります',
  notification: { title: '走行を記録中', body: '速度が出すぎたらお知らせします。' },
  recording: '記録中',
  paused: '一時停止中',
  gps: { searching: 'GPS 測位中', ok: 'GPS 良好', weak: 'GPS 弱い', lost: 'GPS 受信なし' },
  slowDown: '速度を落として',
  reference: '基準 {{speed}}',
  speedUnknown: '速度不明',
  time: '時間',
  pause: '一時停止',
  resume: '再開',
  stop: '終了',
  stopDialog: {
    title: '走行を終了しますか？',
    message: '記録は履歴に保存されます。',
    confirm: '終了して保存',
    cancel: '走行を続ける',
  },
  overlay: {
    title: '走行中は操作禁止',
    message: '安全な場所に止まってください。\n下のボタンで記録を一時停止します。',
    stopped: '停車しました',
    back: '走行画面に戻る',
  },
};
