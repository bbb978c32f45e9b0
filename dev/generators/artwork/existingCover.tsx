import type { Language } from '@/logic/language';

import { Layer } from './animation';
import { Bicycle, Car, DeliveryBox, House, Person, Umbrella } from './figures';
import { GROUND_Y, type Illustrations } from './illustration';
import { palette } from './palette';
import { Label, Magnifier, Mark, Phone, Policy, Shield, Sparkle, Tag } from './symbols';

const LABELS = { commuting: { en: 'Commuting', ja: '通勤' }, work: { en: 'Work', ja: '仕事' } };

export function createExistingCoverIllustrations(
  language: Language,
): Illustrations<'existing-cover'> {
  return {
    policies: {
      pose: 'thinking',
      artwork: (
        <>
          <Layer x={180} y={490}>
            <Policy color={palette.sky} angle={-12} />
          </Layer>
          <Layer x={520} y={490} order={1}>
            <Policy color={palette.yellow} angle={12} />
          </Layer>
          <Layer x={350} y={455} scale={1.2} order={2}>
            <Policy color={palette.magenta} />
          </Layer>
          <Layer x={410} y={470} scale={1.15} order={4} loop="bob">
            <Magnifier />
          </Layer>
        </>
      ),
    },
    addOn: {
      pose: 'waving',
      artwork: (
        <>
          <Layer x={540} y={GROUND_Y} scale={1.15} order={1}>
            <House />
          </Layer>
          <Layer x={210} y={GROUND_Y} scale={1.1} entrance="roll">
            <Car />
          </Layer>
          <Layer x={230} y={355} order={3}>
            <Mark kind="plus" />
          </Layer>
          <Layer x={360} y={355} scale={0.8} order={4} loop="bob">
            <Shield />
          </Layer>
        </>
      ),
    },
    wording: {
      pose: 'thinking',
      artwork: (
        <>
          <Layer x={330} y={450} scale={1.42}>
            <Policy color={palette.magenta} />
          </Layer>
          <Layer x={330} y={450} order={2}>
            <rect x={-260} y={-48} width={520} height={96} rx={22} fill={palette.yellow} />
            <Label text="個人賠償責任特約" size={56} y={-3} />
          </Layer>
          <Layer x={580} y={330} scale={0.75} order={4} loop="bob">
            <Magnifier />
          </Layer>
        </>
      ),
    },
    family: {
      pose: 'cheering',
      artwork: (
        <>
          <Layer x={360} y={GROUND_Y - 24} order={4} loop="bob">
            <Umbrella />
          </Layer>
          <Layer x={170} y={GROUND_Y}>
            <Person color={palette.sky} />
          </Layer>
          <Layer x={280} y={GROUND_Y} scale={0.7} order={1}>
            <Person color={palette.pink} hasHelmet />
          </Layer>
          <Layer x={430} y={GROUND_Y} scale={0.8} order={2}>
            <Person color={palette.purple} hasHelmet />
          </Layer>
          <Layer x={550} y={GROUND_Y} order={3}>
            <Person color={palette.yellow} />
          </Layer>
        </>
      ),
    },
    work: {
      pose: 'thinking',
      artwork: (
        <>
          <Layer x={190} y={GROUND_Y} scale={0.92} entrance="roll">
            <Bicycle isMoving />
          </Layer>
          <Layer x={520} y={GROUND_Y} scale={0.92} order={1}>
            <Bicycle />
            <g transform="translate(-118 -120)">
              <DeliveryBox />
            </g>
          </Layer>
          <Layer x={190} y={380} order={2}>
            <Tag text={LABELS.commuting[language]} width={240} />
          </Layer>
          <Layer x={190} y={304} order={2}>
            <Mark kind="check" />
          </Layer>
          <Layer x={520} y={380} order={4}>
            <Tag text={LABELS.work[language]} width={240} />
          </Layer>
          <Layer x={520} y={304} order={4} loop="pulse">
            <Mark kind="question" />
          </Layer>
        </>
      ),
    },
    saveDetails: {
      pose: 'cheering',
      artwork: (
        <>
          <Layer x={160} y={480}>
            <Policy color={palette.magenta} angle={-8} />
          </Layer>
          <Layer x={335} y={470} order={1} loop="pulse">
            <path d="M-34 0H34M10-24L34 0 10 24" strokeWidth={12} />
          </Layer>
          <Layer x={510} y={450} order={2}>
            <Phone />
          </Layer>
          <Layer x={510} y={382} scale={0.48} order={4}>
            <Shield />
          </Layer>
          <Layer x={660} y={320} order={4} loop="pulse">
            <Sparkle />
          </Layer>
        </>
      ),
    },
  };
}
