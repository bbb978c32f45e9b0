import type { learn as english } from '../en/learn';
import type { Translation } from '../translation';

export const learn: Translation<typeof english> = {
  guides: {
    title: 'もしものとき',
    accident: '緊急通報と\nその後の手順',
    theft: '撤去の確認から\n被害届まで',
  },
  recordCount_other: '{{count}}件',
  noRecords: '進み具合とメモが残ります',
  reference: '知っておきたいこと',
  rules: { title: 'ルールと反則金', summary: '交通ルールと青切符の金額' },
  insurance: { title: '自転車保険', summary: '解説動画と申し込み' },
};
