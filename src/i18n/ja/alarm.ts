import type { alarm as english } from '../en/alarm';
import type { Translation } from '../translation';

export const alarm: Translation<typeof english> = {
  title: '防犯ブザー',
  start: 'ブザーを鳴らす',
  stop: 'ブザーを止める',
  stopShort: '停止',
  call: '110番に電話',
  callLabel: '110番に電話（警察）',
  status: { off: '危険を感じたら', sounding: 'ブザー作動中', vibrationOnly: '振動のみ作動中' },
  hints: {
    off: 'マナーモードや画面ロック中でも、\n最大音量で鳴り続けます。',
    sounding: '人のいる場所へ逃げてください。\n110番にかけると音は止まります。',
    vibrationOnly: '音を出せません（再試行中）。\n大声で助けを呼んでください。',
  },
  headphones: 'イヤホン接続中は周囲に鳴りません。\n先に接続を外してください。',
  openHint: '防犯ブザーの画面を開きます',
  notification: 'ブザー作動中（アプリを開いて停止）',
};
