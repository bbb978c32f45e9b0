import type { safety as english } from '../en/safety';
import type { Translation } from '../translation';

export const safety: Translation<typeof english> = {
  title: '安全上のご注意',
  headline: '走り出す前に',
  understand: '内容を理解しました',
  continue: 'はじめる',
  moreNotes: 'その他の注意事項',
  warnings: {
    noOperation: {
      title: '走行中は操作しない',
      body: 'スマホは、安全な場所に止まってから操作してください。',
    },
    headlamp: {
      title: '画面は前照灯になりません',
      body: '夜間は、自転車のライトの点灯が法律で義務付けられています。',
    },
    armband: {
      title: 'アームバンドは確実に固定',
      body: 'ライトやブザーを使う前に確認を。雨の日は使わないでください。',
    },
  },
  groups: { riding: '走行するとき', records: '走行記録について', online: 'お店と動画について' },
  notes: {
    referenceSpeed:
      '基準速度は、車道を走るときの上限の目安です。基準速度以下でも危険な場合があります。',
    temperature: '端末は、定められた温度・湿度の範囲内でお使いください。',
    overheating: '端末が高温になると、記録が自動で止まることがあります。',
    interruptions: '電話やメッセージ、ほかのアプリの動作で記録が中断されることがあります。',
    location:
      '位置情報を取得できず、記録が実際と異なることがあります。誤差により、速度超過が誤って記録される場合もあります。',
    phoneModel: '走行記録は、機種によって差が出ることがあります。',
    storage: '走行記録は端末のストレージを使用します。',
    shops: 'お店の情報は全国の登録データに基づくもので、正確性は保証されません。',
    videos: '通信状況によっては、動画を再生できないことがあります。',
    headlamp: '画面のライトは、法律で定められた前照灯の代わりにはなりません。',
    armband: 'アームバンドはしっかり固定し、雨の日は使わないでください。',
  },
};
