import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { SignId } from '@/logic/quizQuestion';
import { roadColors } from '@/theme/roadColors';

import { BicyclePictogram, CyclistPictogram, Lettering, PedestriansPictogram } from './pictograms';

const { signRed, signBlue, signYellow, signWhite, signBlack } = roadColors;

const TRIANGLE_PATH = 'M-62-50H62L0 57z';
const PENTAGON_PATH = 'M0-54L56 24V46H-56V24z';
const DIAMOND_PATH = 'M0-58L58 0 0 58-58 0z';

type SignProps = { children?: ReactNode };

/** A sign on its pole. `children` are drawn around the centre of the plate. */
function SignPost({ children }: SignProps): ReactElement {
  return (
    <G>
      <Rect width={320} height={160} fill={roadColors.sky} />
      <Rect x={156} y={76} width={8} height={84} fill={roadColors.pole} />
      <G transform="translate(160 76)" strokeLinejoin="round">
        {children}
      </G>
    </G>
  );
}

function RoundSign({ color, children }: SignProps & { color: string }): ReactElement {
  return (
    <SignPost>
      <Circle r={60} fill={color} stroke={signWhite} strokeWidth={3} />
      {children}
    </SignPost>
  );
}

/** A white disc in a red ring. A slash runs from the upper left to the lower right. */
function RingSign({ hasSlash, children }: SignProps & { hasSlash: boolean }): ReactElement {
  return (
    <RoundSign color={signRed}>
      <Circle r={45} fill={signWhite} />
      {hasSlash && <Path d="M-34-34L34 34" stroke={signRed} strokeWidth={10} />}
      {children}
    </RoundSign>
  );
}

/** A polygonal plate with rounded corners and a white rim. */
function PolygonSign({
  path,
  color,
  children,
}: SignProps & { path: string; color: string }): ReactElement {
  return (
    <SignPost>
      <Path d={path} stroke={signWhite} strokeWidth={16} />
      <Path d={path} fill={color} stroke={color} strokeWidth={10} />
      {children}
    </SignPost>
  );
}

function WarningSign({ children }: SignProps): ReactElement {
  return (
    <SignPost>
      <Path d={DIAMOND_PATH} stroke={signYellow} strokeWidth={14} />
      <Path d={DIAMOND_PATH} fill={signYellow} stroke={signBlack} strokeWidth={3.5} />
      {children}
    </SignPost>
  );
}

export const SIGNS: Record<SignId, ReactElement> = {
  stopSign: (
    <PolygonSign path={TRIANGLE_PATH} color={signRed}>
      <Lettering text="止まれ" y={-20} size={27} color={signWhite} />
      <Lettering text="STOP" y={2} size={17} color={signWhite} />
    </PolygonSign>
  ),
  slowSign: (
    <PolygonSign path={TRIANGLE_PATH} color={signRed}>
      <Path d="M-49-43H49L0 42z" fill={signWhite} />
      <Lettering text="徐行" y={-17} size={25} color={signBlue} />
      <Lettering text="SLOW" y={-1} size={13} color={signBlue} />
    </PolygonSign>
  ),
  noEntrySign: (
    <RoundSign color={signRed}>
      <Rect x={-46} y={-11} width={92} height={22} fill={signWhite} />
    </RoundSign>
  ),
  closedToVehiclesSign: <RingSign hasSlash />,
  noBicyclesSign: (
    <RingSign hasSlash>
      <BicyclePictogram color={signBlue} transform="scale(1.15)" />
    </RingSign>
  ),
  speedLimitSign: (
    <RingSign hasSlash={false}>
      <Lettering text="30" y={20} size={56} color={signBlue} />
    </RingSign>
  ),
  sharedPathSign: (
    <RoundSign color={signBlue}>
      <PedestriansPictogram color={signWhite} transform="translate(14 -20) scale(0.8)" />
      <BicyclePictogram color={signWhite} transform="translate(-9 27) scale(0.92)" />
    </RoundSign>
  ),
  pedestriansOnlySign: (
    <RoundSign color={signBlue}>
      <PedestriansPictogram color={signWhite} transform="scale(1.3)" />
    </RoundSign>
  ),
  soundHornSign: (
    <RoundSign color={signBlue}>
      <Path d="M-48-13h9v8C-24-5-14-10-6-23v46C-14 10-24 5-39 5v8h-9z" fill={signWhite} />
      <Path
        d="M1-8l17-22 3 10 19-13-22 26-3-10zM1 8l17 22 3-10 19 13L18 7l-3 10z"
        fill={signWhite}
      />
    </RoundSign>
  ),
  oneWaySign: (
    <PolygonSign path="M-62-30H62V30H-62z" color={signBlue}>
      <Path d="M-56-10H16v-15L58 0 16 25V10h-72z" fill={signWhite} />
    </PolygonSign>
  ),
  ridingAbreastSign: (
    <PolygonSign path="M-50-50H50V50H-50z" color={signBlue}>
      <CyclistPictogram color={signWhite} transform="translate(-23 0) scale(1.2)" />
      <CyclistPictogram color={signWhite} transform="translate(23 0) scale(1.2)" />
    </PolygonSign>
  ),
  bicycleCrossingSign: (
    <PolygonSign path={PENTAGON_PATH} color={signBlue}>
      <BicyclePictogram color={signWhite} transform="translate(0 10) scale(1.1)" />
      <Path d="M-48 39h96" stroke={signWhite} strokeWidth={4} />
    </PolygonSign>
  ),
  levelCrossingSign: (
    <WarningSign>
      <Rect x={-32} y={-14} width={64} height={27} rx={5} fill={signBlack} />
      <Path d="M-26-8h9v9h-9zM-12-8h9v9h-9zM3-8h9v9H3zM17-8h9v9h-9z" fill={signYellow} />
      <Path
        d="M0-14l-9-8 9-8 9 8zM-7-31H7M-28 22h56"
        fill="none"
        stroke={signBlack}
        strokeWidth={2.5}
      />
      {[-21, -11, 11, 21].map((x) => (
        <Circle key={x} cx={x} cy={16} r={4} fill={signBlack} />
      ))}
    </WarningSign>
  ),
  steepDescentSign: (
    <WarningSign>
      <Path d="M-43-7L29 20 0 49-49 0z" fill={signBlack} />
      <Path d="M-31 4L2 17l2-5 12 14-18 3 2-5-33-13z" fill={signWhite} />
      <G transform="rotate(20)">
        <Lettering text="10%" x={-2} y={0} size={25} color={signBlack} />
      </G>
    </WarningSign>
  ),
};
