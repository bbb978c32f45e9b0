import type { GuidePhase } from '@/logic/guide';

export const THEFT_GUIDE: readonly GuidePhase[] = [
  {
    title: { en: 'Check first', ja: 'まず確認' },
    steps: [
      {
        id: 1,
        title: { en: 'Check if the city removed it', ja: '撤去でないか調べる' },
        body: {
          en: 'It may have been taken away for illegal parking. Look for a notice marked 撤去 (removal) where you parked, and call the city or ward office.',
          ja: '放置自転車として撤去されたのかもしれません。とめた場所に貼り紙がないか見て、市区町村に問い合わせます。',
        },
      },
      {
        id: 2,
        title: { en: 'Look around nearby', ja: 'まわりを探す' },
        body: {
          en: 'Someone may just have moved it. Check the next rows and corners, and ask the parking attendant.',
          ja: '動かされただけのこともあります。近くを見て回り、駐輪場の係員にも聞いてみましょう。',
        },
      },
    ],
  },
  {
    title: { en: 'Report it', ja: '警察に届ける' },
    steps: [
      {
        id: 3,
        title: { en: 'Note when and where', ja: '日時と場所をメモする' },
        body: {
          en: 'Expect the police to ask when and where you left it, and whether it was locked. Your answers become a Japanese statement to show them.',
          ja: 'いつ、どこにとめたか、鍵をかけていたかを聞かれることが多いです。入力すると、交番で見せられる文章になります。',
        },
        actions: ['openDetails'],
      },
      {
        id: 4,
        title: { en: 'Gather your papers', ja: '持ち物をそろえる' },
        body: {
          en: 'Take ID, the registration slip (防犯登録カード) and the receipt or warranty. You can usually report it without the registration number.',
          ja: '身分証、防犯登録カード、保証書か領収書を用意します。防犯登録番号がわからなくても、通常は届け出できます。',
        },
      },
      {
        id: 5,
        title: { en: 'File a theft report', ja: '交番で被害届を出す' },
        body: {
          en: 'Go to a police box (kōban) or station in person, and go soon. If the bike is later removed from the street, some cities waive the fee when your report came first.',
          ja: '早めに交番か警察署へ行きます。あとで撤去されても、先に届け出ていれば手数料が免除される自治体があります。',
        },
        actions: ['openPoliceCard', 'callPoliceAdvice'],
      },
      {
        id: 6,
        title: { en: 'Keep the report number', ja: '受理番号を控える' },
        body: {
          en: 'Ask for the report number (受理番号). Note the station, the date and the officer’s name too.',
          ja: '受理番号のほか、警察署名、届け出た日時、担当者の名前も控えておきます。',
        },
        actions: ['openDetails'],
      },
    ],
  },
  {
    title: { en: 'Afterwards', ja: '届け出たあと' },
    steps: [
      {
        id: 7,
        title: { en: 'Tell your insurer', ja: '保険会社に連絡する' },
        body: {
          en: 'If your policy or the bike’s maker covers theft, call soon. They may ask for the report number.',
          ja: '保険やメーカーの盗難補償があれば、早めに連絡します。受理番号を聞かれることがあります。',
        },
        actions: ['callInsurer'],
      },
      {
        id: 8,
        title: { en: 'If it turns up, tell the police', ja: '見つかったら警察へ' },
        body: {
          en: 'Tell them before you ride it again, and ask about withdrawing the report. If someone else has it, don’t confront them.',
          ja: '乗る前に連絡し、被害届の取り下げについて確認します。誰かが乗っていても、自分で問い詰めないでください。',
        },
      },
    ],
  },
];
