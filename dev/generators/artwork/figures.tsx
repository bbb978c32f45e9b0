// Each figure has its origin on the ground below its centre, and inherits the slide's outline stroke.
import type { ReactElement } from 'react';

import { palette } from './palette';
import { Label } from './symbols';

type BicycleProps = { isMoving?: boolean };

export function Bicycle({ isMoving = false }: BicycleProps): ReactElement {
  const frame = 'M-92-58l52-76 24 76zM-16-58C22-62 44-96 62-134M92-58L52-176';
  return (
    <>
      {[-92, 92].map((x) => (
        <g key={x} transform={`translate(${x} -58)`}>
          <circle r={54} fill={palette.white} fillOpacity={0.6} strokeWidth={11} />
          <path
            className={isMoving ? 'spin' : undefined}
            d="M-50 0H50M0-50V50M-35-35l70 70M35-35l-70 70"
            strokeWidth={2.5}
          />
        </g>
      ))}
      <path d={frame} strokeWidth={17} />
      <path d={frame} stroke={palette.magenta} strokeWidth={8} />
      <path d="M-40-134l-5-16M52-176q-4-14-32-12M-16-58l14 26h18" strokeWidth={8} />
      <path d="M-68-154h44" strokeWidth={16} />
      <circle cx={-16} cy={-58} r={14} fill={palette.steel} />
      <path d="M68-178h68l-9 50H80z" fill={palette.yellow} />
      <path d="M74-153h57M92-178l3 50M114-178l-3 50" strokeWidth={3} />
    </>
  );
}

type PersonProps = { color: string; hasHelmet?: boolean; isWorried?: boolean };

export function Person({ color, hasHelmet = false, isWorried = false }: PersonProps): ReactElement {
  return (
    <>
      <path d="M-17-60V-7h-8M17-60V-7h8" strokeWidth={15} />
      <circle cx={-46} cy={-72} r={11} fill={palette.skin} />
      <circle cx={46} cy={-72} r={11} fill={palette.skin} />
      <path d="M-38-56v-48c0-52 76-52 76 0v48z" fill={color} />
      <circle cy={-174} r={44} fill={palette.skin} />
      {hasHelmet ? (
        <path d="M-50-182c0-62 100-62 100 0-30-12-70-12-100 0z" fill={palette.yellow} />
      ) : (
        <path
          d="M-45-174c-6-66 96-66 90 0C24-178 4-188-6-200-14-186-28-176-45-174z"
          fill={palette.hair}
        />
      )}
      <path d="M-16-171v4M16-171v4" strokeWidth={8} />
      <path d={isWorried ? 'M-8-148q8-8 16 0' : 'M-9-153q9 9 18 0'} strokeWidth={4.5} />
    </>
  );
}

export function Car(): ReactElement {
  return (
    <>
      <path
        d="M-134-28v-38q0-22 28-28l24-50q6-12 20-12h84q14 0 22 12l32 48q58 6 58 36v32z"
        fill={palette.sky}
      />
      <path d="M-78-98l17-38h43v38zM2-98v-38h22l26 38z" fill={palette.white} strokeWidth={5} />
      <circle cx={117} cy={-64} r={9} fill={palette.yellow} strokeWidth={4} />
      {[-76, 76].map((x) => (
        <circle key={x} cx={x} cy={-28} r={20} fill={palette.steel} strokeWidth={17} />
      ))}
    </>
  );
}

export function House(): ReactElement {
  return (
    <>
      <path d="M-90 0v-140H90V0z" fill={palette.white} />
      <path d="M46-190v-42h30v62" fill={palette.yellow} />
      <path d="M-116-132L0-236l116 104z" fill={palette.magenta} />
      <rect x={-62} y={-92} width={52} height={92} rx={6} fill={palette.yellow} />
      <rect x={14} y={-96} width={52} height={52} rx={6} fill={palette.sky} />
      <path d="M40-96v52M14-70h52" strokeWidth={4} />
    </>
  );
}

export function Courthouse(): ReactElement {
  return (
    <>
      <rect x={-122} y={-150} width={244} height={130} fill={palette.pale} />
      {[-116, -49, 18, 85].map((x) => (
        <rect key={x} x={x} y={-150} width={31} height={130} fill={palette.white} />
      ))}
      <rect x={-150} y={-26} width={300} height={26} rx={6} fill={palette.white} />
      <path d="M-146-150L0-226l146 76z" fill={palette.purple} />
      <circle cy={-181} r={14} fill={palette.yellow} />
    </>
  );
}

export function Shop({ name }: { name: string }): ReactElement {
  return (
    <>
      <rect x={-200} y={-270} width={400} height={270} fill={palette.white} />
      <rect x={-172} y={-170} width={220} height={130} rx={10} fill={palette.sky} />
      <rect x={80} y={-170} width={92} height={170} rx={8} fill={palette.yellow} />
      {[0, 1, 2, 3, 4, 5, 6].map((index) => (
        <path
          key={index}
          d={`M${index * 62 - 217} -262v52a31 26 0 0 0 62 0v-52z`}
          fill={index % 2 === 0 ? palette.magenta : palette.white}
        />
      ))}
      <rect x={-217} y={-332} width={434} height={72} rx={16} fill={palette.purple} />
      <Label text={name} size={38} y={-297} color={palette.white} />
    </>
  );
}

export function Umbrella(): ReactElement {
  return (
    <>
      <path d="M0-352V-120q0 22-20 22" strokeWidth={8} />
      <path
        d="M-260-236C-200-376 200-376 260-236q-65-30-130 0-65-30-130 0-65-30-130 0-65-30-130 0z"
        fill={palette.magenta}
      />
      <path
        d="M0-341C-70-330-116-286-130-236q65-30 130 0 65-30 130 0C116-286 70-330 0-341z"
        fill={palette.pink}
      />
      <path d="M0-341v105" />
    </>
  );
}

export function DeliveryBox(): ReactElement {
  return (
    <>
      <rect x={-48} y={-92} width={96} height={92} rx={10} fill={palette.mint} />
      <path d="M-48-66h96M-14-44h28" />
    </>
  );
}
