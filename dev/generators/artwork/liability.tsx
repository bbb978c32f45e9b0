import type { Language } from '@/logic/language';

import { Layer } from './animation';
import { Bicycle, Courthouse, Person } from './figures';
import { GROUND_Y, type Illustrations } from './illustration';
import { palette } from './palette';
import { Coin, Mark, Policy, Shield, Sparkle, Tag } from './symbols';

const LABELS = { award: { en: 'About ¥95 million', ja: '約9,500万円' } };

export function createLiabilityIllustrations(language: Language): Illustrations<'liability'> {
  return {
    vehicle: {
      pose: 'worried',
      artwork: (
        <>
          <Layer x={260} y={GROUND_Y} scale={1.3} entrance="roll">
            <Bicycle isMoving />
          </Layer>
          <Layer x={580} y={GROUND_Y} scale={1.15} order={2}>
            <Person color={palette.mint} isWorried />
          </Layer>
          <Layer x={490} y={330} scale={1.15} order={4} loop="pulse">
            <Mark kind="warning" />
          </Layer>
        </>
      ),
    },
    damages: {
      pose: 'worried',
      artwork: (
        <>
          <Layer x={130} y={GROUND_Y} scale={1.15}>
            <Person color={palette.sky} hasHelmet isWorried />
          </Layer>
          <Layer x={355} y={500} order={1}>
            <Policy color={palette.purple} angle={-5} />
          </Layer>
          <Layer x={580} y={GROUND_Y} scale={1.15} order={2}>
            <Person color={palette.mint} isWorried />
          </Layer>
          {[250, 355, 460].map((x, index) => (
            <Layer key={x} x={x} y={index === 1 ? 304 : 330} order={index + 2} loop="bob">
              <Coin />
            </Layer>
          ))}
        </>
      ),
    },
    guardians: {
      pose: 'thinking',
      artwork: (
        <>
          <Layer x={170} y={GROUND_Y} scale={0.8} entrance="roll">
            <Bicycle />
          </Layer>
          <Layer x={365} y={GROUND_Y} scale={0.85} order={1}>
            <Person color={palette.sky} hasHelmet isWorried />
          </Layer>
          <Layer x={520} y={GROUND_Y} scale={1.35} order={2}>
            <Person color={palette.pink} isWorried />
          </Layer>
          <Layer x={630} y={320} order={4} loop="pulse">
            <Mark kind="warning" />
          </Layer>
        </>
      ),
    },
    award: {
      pose: 'worried',
      artwork: (
        <>
          <Layer x={350} y={GROUND_Y} scale={1.15}>
            <Courthouse />
          </Layer>
          <Layer x={350} y={312} scale={1.45} order={3}>
            <Tag text={LABELS.award[language]} width={350} />
          </Layer>
          {[110, 590].map((x) => (
            <Layer key={x} x={x} y={480} scale={1.2} order={4} loop="bob">
              <Coin />
            </Layer>
          ))}
        </>
      ),
    },
    ordinances: {
      pose: 'waving',
      artwork: (
        <>
          <Layer x={190} y={460} scale={1.25}>
            <Policy color={palette.purple} angle={-6} />
          </Layer>
          <Layer x={500} y={GROUND_Y} entrance="roll">
            <Bicycle isMoving />
          </Layer>
          <Layer x={480} y={345} scale={0.75} order={4} loop="bob">
            <Shield />
          </Layer>
        </>
      ),
    },
    checkCover: {
      pose: 'cheering',
      artwork: (
        <>
          <Layer x={200} y={GROUND_Y} entrance="roll">
            <Bicycle />
          </Layer>
          <Layer x={510} y={450} scale={1.5} order={1} loop="bob">
            <Shield />
          </Layer>
          <Layer x={320} y={330} scale={1.3} order={3} loop="pulse">
            <Sparkle />
          </Layer>
          <Layer x={680} y={310} order={4} loop="pulse">
            <Sparkle />
          </Layer>
        </>
      ),
    },
  };
}
