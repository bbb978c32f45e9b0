import type { insurance as english } from '../en/insurance';
import type { Translation } from '../translation';

export const insurance: Translation<typeof english> = {
  title: '自転車保険',
  introduction: '多くの都道府県で、自転車保険への加入は義務です。まずは基本をおさえましょう。',
  videoLength: '{{seconds}}秒・字幕つき（音声なし）',
  shortRead: '1分で読めます',
  offline: { title: 'オフラインです', message: '動画の内容はテキストで読めます。' },
  savePolicy: { title: 'すでに加入している方へ', subtitle: '契約内容をマイ自転車に登録' },
  disclaimer:
    '{{date}}時点の一般的な情報で、特定の保険をすすめるものではありません。約款とお住まいの地域の条例をご確認ください。',
  apply: '自転車保険に申し込む',
  findShop: 'TSマークのお店を探す',
  tsMarkPage: 'TSマーク公式サイト',
  loading: '動画を読み込み中…',
  failed: { title: 'インターネット接続が必要です', message: '内容は下のテキストでも読めます。' },
  ended: { title: 'ご視聴ありがとう！', message: '内容は下のテキストで見直せます。' },
  alarmOn: { title: 'ブザーが作動中です', message: '止めると動画を再生します。' },
  watchAgain: 'もう一度見る',
  next: '次へ：{{title}}',
  transcript: 'テキストで読む',
  keyPoints: 'ポイント',
  sources: '出典：{{sources}}',
};
