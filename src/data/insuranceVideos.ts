// The source of both the captions and the transcripts. After an edit, run `npm run generate:videos`.
import type { Language, LocalizedText } from '@/logic/language';

export const CAPTION_DURATION_SEC = 6;

export const TS_MARK_URL = 'https://tsmark.jp/tsmark/';

/** The calendar date that the captions reflect. */
export const INSURANCE_CONTENT_DATE = '2027-01-11';

type VideoScript = {
  id: string;
  title: LocalizedText;
  sources: LocalizedText;
  captions: readonly ({ id: string } & LocalizedText)[];
};

export const INSURANCE_VIDEOS = [
  {
    id: 'liability',
    title: { en: 'Why liability cover matters', ja: 'なぜ保険が必要なの？' },
    sources: {
      en: 'Civil Code, Articles 709 and 714; prefectural ordinances; reports of the Kobe District Court’s ruling of 4 July 2013',
      ja: '民法第709条・第714条、都道府県の条例、神戸地裁2013年7月4日判決の解説記事',
    },
    captions: [
      {
        id: 'vehicle',
        en: 'A bicycle is a vehicle. Even an everyday ride can seriously hurt someone.',
        ja: '自転車は車の仲間。いつもの道でも、人に大けがをさせることがあります。',
      },
      {
        id: 'damages',
        en: 'If your carelessness injures someone, you owe them damages.',
        ja: '不注意で相手にけがをさせると、損害を賠償する責任を負います。',
      },
      {
        id: 'guardians',
        en: 'When a young child causes the accident, the parents can be liable.',
        ja: '子どもが起こした事故では、保護者が責任を負うこともあります。',
      },
      {
        id: 'award',
        en: 'A court awarded about ¥95 million in 2013 after a schoolboy hit a pedestrian.',
        ja: '2013年には、小学生が起こした事故で約9,500万円の賠償が命じられました。',
      },
      {
        id: 'ordinances',
        en: 'Most prefectures require cyclists to be insured for injuring other people.',
        ja: '多くの都道府県が、相手のけがに備える保険への加入を義務づけています。',
      },
      {
        id: 'checkCover',
        en: 'So before your next ride, make sure that you have liability cover.',
        ja: '次に乗る前に、賠償に備える保険があるか確かめておきましょう。',
      },
    ],
  },
  {
    id: 'existing-cover',
    title: { en: 'You may already be covered', ja: 'もう加入済みかも？' },
    sources: {
      en: 'Published guides to cyclist insurance. Policies differ, so ask your insurer.',
      ja: '自転車保険の解説記事。補償内容は契約ごとに異なるため、保険会社にご確認ください。',
    },
    captions: [
      {
        id: 'policies',
        en: 'Before you buy anything, look through your household’s insurance policies.',
        ja: '新しく申し込む前に、ご家庭で入っている保険を見てみましょう。',
      },
      {
        id: 'addOn',
        en: 'An add-on to your car or fire insurance may cover cycling accidents.',
        ja: '自動車保険や火災保険の特約で、自転車事故に備えられることがあります。',
      },
      {
        id: 'wording',
        en: 'Look for “personal liability”, written in Japanese as 個人賠償責任特約.',
        ja: '保険証券で「個人賠償責任特約」という言葉を探してみましょう。',
      },
      {
        id: 'family',
        en: 'One add-on may cover the whole family. Ask your insurer who is included.',
        ja: 'ひとつで家族全員が対象になることも。範囲は保険会社に確認しましょう。',
      },
      {
        id: 'work',
        en: 'Commuting is usually covered. Riding for work, such as deliveries, may not be.',
        ja: '通勤中は対象でも、配達など仕事中の事故は対象外のことがあります。',
      },
      {
        id: 'saveDetails',
        en: 'Found it? Save the policy number and the end date in My Bike.',
        ja: '見つかったら、証券番号と満期日をこのアプリに登録しておきましょう。',
      },
    ],
  },
  {
    id: 'ts-mark',
    title: { en: 'What is the TS mark?', ja: 'TSマークってなに？' },
    sources: {
      en: 'The scheme’s operator, 日本交通管理技術協会 (tsmark.jp)',
      ja: '公益財団法人日本交通管理技術協会（tsmark.jp）',
    },
    captions: [
      {
        id: 'sticker',
        en: 'TS stands for Traffic Safety. It’s a bicycle sticker that comes with insurance.',
        ja: 'TSはTraffic Safety（交通安全）の略。保険が付いた自転車用のシールです。',
      },
      {
        id: 'inspection',
        en: 'A certified mechanic at a registered shop applies it after a paid inspection.',
        ja: '自転車安全整備店で有料の点検を受けると、整備士が貼ってくれます。',
      },
      {
        id: 'borrower',
        en: 'The cover follows the bicycle, so family or a friend who borrows it is insured too.',
        ja: '保険は自転車に付くので、家族や友人が借りて乗っても対象です。',
      },
      {
        id: 'colours',
        en: 'Green covers any injury to others; red and blue, only death or severe disability.',
        ja: '緑は相手のけが全般を賠償できます。赤と青は死亡・重度後遺障害のみです。',
      },
      {
        id: 'property',
        en: 'No colour covers damage to property, such as a scratched car.',
        ja: '車に傷をつけたなど、物の損害はどの色でも補償されません。',
      },
      {
        id: 'renewal',
        en: 'It lasts one year from the inspection date, so have your bicycle checked yearly.',
        ja: '有効期間は点検日から1年間です。毎年点検を受けて更新しましょう。',
      },
    ],
  },
] as const satisfies readonly VideoScript[];

export type InsuranceVideo = (typeof INSURANCE_VIDEOS)[number];
export type Caption = InsuranceVideo['captions'][number];

export function getVideoDurationSec(video: InsuranceVideo): number {
  return video.captions.length * CAPTION_DURATION_SEC;
}

/** Returns the name of the file in media/. */
export function getVideoFileName(video: InsuranceVideo, language: Language): string {
  return `${video.id}.${language}.mp4`;
}

export function getVideoUrl(baseUrl: string, video: InsuranceVideo, language: Language): string {
  return `${baseUrl.replace(/\/$/, '')}/${getVideoFileName(video, language)}`;
}
