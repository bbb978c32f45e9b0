import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: '設定',
  sections: {
    riding: '走行',
    warning: '速度超過の警告',
    language: '言語',
    data: 'データ',
    about: 'アプリ情報',
  },
  weight: '体重',
  weightHint: '消費カロリーの計算にのみ使います。',
  outOfRange: '{{min}}〜{{max}}の数値を入力してください。',
  sound: '警告音',
  vibration: 'バイブレーション',
  testWarning: '警告を試す',
  alarmUnaffected: '防犯ブザーは、この設定に関係なく鳴ります。',
  warningOff: '両方オフにすると、ポケットに入れている間は警告に気づけません。',
  soundFailed: {
    title: '音を鳴らせませんでした',
    message: '通話中や、ほかのアプリが音声を使用中の可能性があります。',
  },
  systemLanguage: '自動',
  deleteRides: {
    action: '走行記録をすべて削除',
    title_other: '{{count}}件の記録を削除しますか？',
    message: 'ルートや合計も消え、元に戻せません。',
    cancel: '削除しない',
  },
  aboutApp: 'ちりんについて',
};
