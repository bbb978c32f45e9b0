import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: 'ちりん',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  edit: '編集',
  keep: '削除しない',
  loading: '読み込み中…',
  ok: 'OK',
  openSettings: '設定を開く',
  retry: '再試行',
  save: '保存',
  tabs: { ride: '走行', check: '点検', shops: 'お店', learn: '学ぶ', bikes: 'マイ自転車' },
  writeFailed: {
    title: '保存できませんでした',
    message: '端末の空き容量が足りない可能性があります。空きを増やして、もう一度お試しください。',
  },
  damagedData: {
    title: '読み込めないデータがあります',
    message:
      '一部のデータが壊れているため表示できません。削除せずに保管してあり、ほかのデータは無事です。',
  },
  launchFailed: {
    title: 'データを開けませんでした',
    message: 'データは消えていません。端末のロックと空き容量を確認して、もう一度お試しください。',
  },
  newerFormat: {
    title: 'アプリを更新してください',
    message: '新しいバージョンで保存されたデータです。更新すると、そのまま開けます。',
  },
  crash: {
    title: '問題が発生しました',
    message: '保存済みのデータは無事です。走行中の記録も続いています。',
  },
  notFound: {
    title: 'ページが見つかりません',
    message: 'このページは存在しないか、すでに削除されています。',
    action: '走行画面へ',
  },
  dialFailed: {
    title: '{{number}} に電話してください',
    message: '電話アプリを開けませんでした。この番号に直接おかけください。',
  },
  webPageOffline: {
    title: '接続が必要です',
    message: '通信できる場所で、もう一度お試しください。',
  },
  linkFailed: {
    title: 'リンクを開けませんでした',
    message: '次のリンクを開けるアプリがありません。\n{{url}}',
  },
};
