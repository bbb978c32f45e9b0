import type { ReactElement } from 'react';

import type { Caption, InsuranceVideo } from '@/data/insuranceVideos';
import type { Language } from '@/logic/language';
import { colors } from '@/theme/tokens';

import { ANIMATION_CSS } from './animation';
import { createExistingCoverIllustrations } from './existingCover';
import { GROUND_Y, type Illustrations } from './illustration';
import { createLiabilityIllustrations } from './liability';
import { palette } from './palette';
import { createTsMarkIllustrations } from './tsMark';

export const SLIDE_SIZE = { width: 960, height: 720 };

/** The part of a slide below its caption. */
export const POSTER_SIZE = { width: 960, height: 480 };

const BACKDROPS: Record<InsuranceVideo['id'], { sky: string; skyline: string }> = {
  liability: { sky: colors.pastel, skyline: '#F8CBEE' },
  'existing-cover': { sky: colors.okPale, skyline: '#B7EAD5' },
  'ts-mark': { sky: '#DFF1FF', skyline: '#C3E2FB' },
};

const SKYLINE_PATH =
  'M0 640V470h70v-60h90v110h50v-70h80v90h40l150-150h60l150 150h20V400h80v60h50V370h80v130h40v140z';

const FONT_CSS = `svg { font: 800 1em Inter, 'Noto Sans CJK JP', sans-serif }`;

const CAPTION_STYLE = {
  display: 'grid',
  alignItems: 'center',
  height: '100%',
  color: palette.outline,
  fontSize: 41,
  lineHeight: 1.32,
  textAlign: 'center',
  textWrap: 'balance',
  wordBreak: 'auto-phrase',
} as const;

type Props = { video: InsuranceVideo; caption: Caption; language: Language };

function createIllustrations(language: Language): Illustrations<InsuranceVideo['id']> {
  return {
    ...createLiabilityIllustrations(language),
    ...createExistingCoverIllustrations(language),
    ...createTsMarkIllustrations(language),
  };
}

function Scene({ video, caption, language }: Props): ReactElement {
  const { sky, skyline } = BACKDROPS[video.id];
  const { pose, artwork } = createIllustrations(language)[caption.id];
  return (
    <>
      <style>{FONT_CSS + ANIMATION_CSS}</style>
      <rect {...SLIDE_SIZE} fill={sky} />
      <path d={SKYLINE_PATH} fill={skyline} />
      <rect {...SLIDE_SIZE} y={GROUND_Y} fill={colors.border} />
      <path d="M20 682H960" stroke={sky} strokeWidth={7} strokeDasharray="70 50" opacity={0.5} />
      <g
        fill="none"
        stroke={palette.outline}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {artwork}
      </g>
      <g className="bob">
        <use href={`#mascot-${pose}`} x={680} y={GROUND_Y - 242} width={270} height={270} />
      </g>
    </>
  );
}

/** The caption is at the top, where a player's controls do not cover it. */
export function Slide({ video, caption, language }: Props): ReactElement {
  const captionIndex = video.captions.findIndex(({ id }) => id === caption.id);
  const segmentWidth = 908 / video.captions.length;
  return (
    <svg viewBox="0 0 960 720" lang={language}>
      <Scene video={video} caption={caption} language={language} />
      {video.captions.map(({ id }, index) => (
        <rect
          key={id}
          x={32 + index * segmentWidth}
          y={26}
          width={segmentWidth - 12}
          height={10}
          rx={5}
          fill={palette.magenta}
          opacity={index <= captionIndex ? 1 : 0.2}
        />
      ))}
      <path
        d="M68 56H892q36 0 36 36V192q0 36-36 36H850l-22 50-42-50H68q-36 0-36-36V92q0-36 36-36z"
        fill={palette.white}
        stroke={colors.pastelBorder}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <foreignObject x={48} y={56} width={864} height={170}>
        <div className="fade" style={CAPTION_STYLE}>
          {caption[language]}
        </div>
      </foreignObject>
    </svg>
  );
}

/** Shows the first illustration, which has no words, so one poster serves both languages. */
export function Poster({ video }: Pick<Props, 'video'>): ReactElement {
  return (
    <svg viewBox="0 230 960 480">
      <Scene video={video} caption={video.captions[0]} language="en" />
    </svg>
  );
}
