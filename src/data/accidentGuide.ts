import type { GuidePhase } from '@/logic/guide';

const ROAD_TRAFFIC_ACT_72 = {
  en: 'Legal duty: Road Traffic Act, Article 72',
  ja: '法律上の義務（道路交通法 第72条）',
};

export const ACCIDENT_GUIDE: readonly GuidePhase[] = [
  {
    title: { en: 'Right now', ja: 'いますぐ' },
    steps: [
      {
        id: 1,
        title: { en: 'Stop and help anyone hurt', ja: '止まってけが人を救護' },
        body: {
          en: 'Stay, whoever was at fault. If anyone is hurt, call 119 and say “Kyūkyū desu” (I need an ambulance).',
          ja: 'どちらが悪くても、その場を離れないでください。けが人がいたら119番で「救急です」と伝えます。',
        },
        legalBasis: ROAD_TRAFFIC_ACT_72,
      },
      {
        id: 2,
        title: { en: 'Move out of the traffic', ja: '安全な場所に移る' },
        body: {
          en: 'Prevent a second crash. Get yourself and the bikes to the side of the road.',
          ja: '次の事故を防ぐため、自転車を道路の端に寄せて、車の来ない場所に移ります。',
        },
        legalBasis: ROAD_TRAFFIC_ACT_72,
      },
      {
        id: 3,
        title: { en: 'Report it to the police', ja: '警察に通報する' },
        body: {
          en: 'Call 110 even if nobody seems hurt. Say “Jitensha no jiko desu” (a bicycle accident), then when, where, who is hurt and what is damaged. Wait there if they ask you to.',
          ja: 'けががなさそうでも110番します。時刻、場所、けがの様子、壊れた物を伝え、指示があればその場で待ちます。',
        },
        legalBasis: ROAD_TRAFFIC_ACT_72,
        actions: ['openPoliceCard'],
      },
    ],
  },
  {
    title: { en: 'Before you leave', ja: '現場を離れる前に' },
    steps: [
      {
        id: 4,
        title: { en: 'Exchange details', ja: '連絡先を交換する' },
        body: {
          en: 'Ask for their name, address, phone number and insurer. For a car or motorbike, note the number plate too.',
          ja: '名前、住所、電話番号、保険会社を聞きます。車やバイクならナンバーも控えます。',
        },
        actions: ['openDetails', 'openPoliceCard'],
      },
      {
        id: 5,
        title: { en: 'Take photos, ask witnesses', ja: '写真を撮り、目撃者を探す' },
        body: {
          en: 'Photograph the road, the signals and any damage. Ask anyone who saw it for a name and phone number.',
          ja: '道路、信号、壊れたところを撮ります。見ていた人がいれば、名前と電話番号を聞きます。',
        },
        hasPhotoField: true,
        actions: ['openDetails'],
      },
      {
        id: 6,
        title: { en: 'Don’t settle on the spot', ja: 'その場で示談しない' },
        body: {
          en: 'Agree nothing about money or blame, not even verbally. Say that you will talk to your insurer first.',
          ja: 'お金や責任については、口約束もしないでください。「保険会社に相談します」と伝えます。',
        },
      },
    ],
  },
  {
    title: { en: 'Afterwards', ja: '落ち着いたら' },
    steps: [
      {
        id: 7,
        title: { en: 'See a doctor', ja: '病院で診てもらう' },
        body: {
          en: 'Go even if it seems minor. Pain and other symptoms can start days later.',
          ja: '軽いけがに見えても受診してください。数日たってから症状が出ることがあります。',
        },
      },
      {
        id: 8,
        title: { en: 'Tell your insurer', ja: '保険会社に連絡する' },
        body: {
          en: 'Call as soon as you can. Your car or home insurance may cover bicycle accidents too.',
          ja: 'できるだけ早く連絡します。自動車保険や火災保険の特約が使えることもあります。',
        },
        legalBasis: {
          en: 'Legal duty: Insurance Act, Articles 14 and 79',
          ja: '法律上の義務（保険法 第14条・第79条）',
        },
        actions: ['callInsurer'],
      },
      {
        id: 9,
        title: { en: 'Get the accident certificate', ja: '交通事故証明書を取る' },
        body: {
          en: 'Apply for the 交通事故証明書 from the Japan Safe Driving Center (自動車安全運転センター). You can get one only if the police were told.',
          ja: '自動車安全運転センターに申請します。警察に届け出た事故にだけ発行されます。',
        },
      },
    ],
  },
];
