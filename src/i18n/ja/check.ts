import type { check as english } from '../en/check';
import type { Translation } from '../translation';

export const check: Translation<typeof english> = {
  title: '自転車の点検',
  unnamedBike: 'あなたの自転車',
  intro: '5分ほどで終わります',
  progress: '{{answerCount}} / {{itemCount}}',
  progressLabel: '点検済みの項目',
  start: '点検を始める',
  continue: '続ける',
  save: '点検を保存',
  shopInspection:
    'この点検は整備士による点検の代わりにはなりません。年に1回は自転車店で点検を受けましょう。',
  status: { unchecked: '未点検', ok: 'OK', repair: '要修理', repaired: '修理済み' },
  listSeparator: '、',
  discard: {
    action: '最初からやり直す',
    title: '最初からやり直しますか？',
    message: 'ここまでの結果とメモは消去されます。',
    confirm: 'やり直す',
    cancel: 'このまま続ける',
  },
  item: {
    drawingLabel: '自転車の図。{{title}}の位置を示しています',
    position: '全{{itemCount}}項目中の{{itemId}}番目',
    equipment: { childSeat: 'チャイルドシート付き', eAssist: '電動アシスト自転車' },
    note: 'メモ（任意）',
    notePlaceholder: 'お店に伝えたいことなど',
    noteLimit: 'メモは{{maxLength}}文字まで入力できます。',
  },
  repair: {
    title: '自転車店で見てもらいましょう',
    message: '要修理：{{parts}}',
    unsafeTitle: 'お店まで乗らないでください',
    unsafeMessage:
      '要修理：{{parts}}\nブレーキやタイヤの不具合は事故につながります。押して行くか、お店に引き取りを相談しましょう。',
    findShop: '整備士のいるお店を探す',
    markRepaired: '修理済みにする',
    confirmTitle: '修理は終わりましたか？',
    confirmMessage: '{{parts}}の修理のお知らせを終了します。',
    confirm: '修理した',
  },
  saved: {
    title: '点検結果',
    latest: '前回の点検',
    faultCount_other: '要修理 {{count}}件',
    okCount: '{{itemCount}}項目中{{okCount}}項目OK',
    allOk: 'すべてOK',
    verdict: {
      repair_other: '修理が必要な項目が{{count}}件。気づけてよかった！',
      repaired: 'この点検で見つかった不具合は、修理済みだよ。',
      partial_other: '見たところは問題なし。未点検は{{count}}項目だよ。',
      ok: 'すべてOK！今日も安全運転でね。',
    },
    delete: 'この点検を削除',
    deleteTitle: 'この点検を削除しますか？',
    deleteMessage: '結果とメモは元に戻せません。',
  },
  history: {
    title: '点検の記録',
    emptyTitle: '点検の記録はまだありません',
    emptyMessage: '点検して保存すると、日付と結果がここに残ります。',
    emptyAction: '点検リストへ',
  },
  advice: {
    incident: {
      accident: '事故の対応が途中だよ。続きを確認しよう。',
      theft: '盗難の手続きが途中だよ。続きを確認しよう。',
    },
    fault_other: '要修理が{{count}}件あるよ。お店で見てもらおう。',
    unsafeFault: '乗らないで！ブレーキかタイヤの修理が必要だよ。',
    insuranceExpired: '自転車保険の期限が切れているよ。更新しよう。',
    insuranceExpiring: '自転車保険は{{date}}まで。更新を忘れずに！',
    firstCheck: '自転車の調子はどう？はじめての点検をしよう。',
    overdueCheck: '前回の点検から{{dayCount}}日。そろそろ点検しよう。',
  },
};
