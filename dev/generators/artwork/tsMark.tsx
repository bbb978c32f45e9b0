import type { Language } from '@/logic/language';

import { Layer } from './animation';
import { Bicycle, Car, Person, Shop } from './figures';
import { GROUND_Y, type Illustrations } from './illustration';
import { palette } from './palette';
import { Calendar, Mark, Sparkle, Tag, TsSticker } from './symbols';

const LABELS = {
  shop: { en: 'Registered shop', ja: '自転車安全整備店' },
  injury: { en: 'Any injury', ja: 'けが全般' },
  severe: { en: 'Severe cases only', ja: '死亡・重度後遺障害' },
  year: { en: '1 year', ja: '1年間' },
};

export function createTsMarkIllustrations(language: Language): Illustrations<'ts-mark'> {
  return {
    sticker: {
      pose: 'waving',
      artwork: (
        <>
          <Layer x={230} y={GROUND_Y} scale={1.15} entrance="roll">
            <Bicycle />
          </Layer>
          <Layer x={545} y={430} scale={1.6} order={3} loop="bob">
            <TsSticker color={palette.green} />
          </Layer>
          <Layer x={380} y={320} scale={1.2} order={4} loop="pulse">
            <Sparkle />
          </Layer>
        </>
      ),
    },
    inspection: {
      pose: 'mechanic',
      artwork: (
        <>
          <Layer x={280} y={GROUND_Y} scale={1.05}>
            <Shop name={LABELS.shop[language]} />
          </Layer>
          <Layer x={545} y={GROUND_Y} scale={0.9} entrance="roll">
            <Bicycle />
          </Layer>
          <Layer x={610} y={370} scale={0.75} order={4} loop="bob">
            <TsSticker color={palette.green} />
          </Layer>
        </>
      ),
    },
    borrower: {
      pose: 'cheering',
      artwork: (
        <>
          <Layer x={110} y={GROUND_Y} scale={1.1} order={1}>
            <Person color={palette.pink} hasHelmet />
          </Layer>
          <Layer x={355} y={GROUND_Y} entrance="roll">
            <Bicycle />
          </Layer>
          <Layer x={600} y={GROUND_Y} scale={1.1} order={2}>
            <Person color={palette.sky} hasHelmet />
          </Layer>
          <Layer x={345} y={355} scale={0.85} order={3} loop="bob">
            <TsSticker color={palette.green} />
          </Layer>
          {[110, 600].map((x) => (
            <Layer key={x} x={x} y={325} order={4}>
              <Mark kind="check" />
            </Layer>
          ))}
        </>
      ),
    },
    colours: {
      pose: 'waving',
      artwork: (
        <>
          <Layer x={160} y={400} scale={1.2}>
            <TsSticker color={palette.green} />
          </Layer>
          <Layer x={160} y={560} order={1}>
            <Tag text={LABELS.injury[language]} width={230} />
          </Layer>
          <Layer x={400} y={400} scale={1.2} order={2}>
            <TsSticker color={palette.red} />
          </Layer>
          <Layer x={585} y={400} scale={1.2} order={3}>
            <TsSticker color={palette.blue} />
          </Layer>
          <Layer x={492} y={560} order={4}>
            <Tag text={LABELS.severe[language]} width={350} />
          </Layer>
        </>
      ),
    },
    property: {
      pose: 'worried',
      artwork: (
        <>
          <Layer x={320} y={GROUND_Y} scale={1.7} entrance="roll">
            <Car />
            <path d="M-44-58l18-16 6 20 18-18 6 18 20-14" strokeWidth={4} />
          </Layer>
          <Layer x={570} y={350} scale={1.6} order={4} loop="pulse">
            <Mark kind="cross" />
          </Layer>
        </>
      ),
    },
    renewal: {
      pose: 'cheering',
      artwork: (
        <>
          <Layer x={230} y={465} scale={1.3}>
            <Calendar text={LABELS.year[language]} />
          </Layer>
          <Layer x={540} y={465} scale={1.35} order={2} loop="bob">
            <TsSticker color={palette.green} />
          </Layer>
          <Layer x={660} y={310} scale={1.2} order={4} loop="pulse">
            <Sparkle />
          </Layer>
        </>
      ),
    },
  };
}
