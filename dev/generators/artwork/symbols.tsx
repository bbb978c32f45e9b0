// Each symbol has its origin at its centre, and inherits the slide's outline stroke.
import type { ReactElement } from 'react';

import { palette } from './palette';

type LabelProps = { text: string; size: number; x?: number; y?: number; color?: string };

export function Label({ text, size, x, y, color = palette.outline }: LabelProps): ReactElement {
  return (
    <text
      x={x}
      y={y}
      fontSize={size}
      fill={color}
      stroke="none"
      textAnchor="middle"
      dominantBaseline="central"
    >
      {text}
    </text>
  );
}

export function Tag({ text, width }: { text: string; width: number }): ReactElement {
  return (
    <>
      <rect x={-width / 2} y={-30} width={width} height={60} rx={30} fill={palette.white} />
      <Label text={text} size={32} y={-1} />
    </>
  );
}

const MARKS = {
  check: { path: 'M-15 1l11 11 20-23', fill: palette.mint },
  cross: { path: 'M-12-12l24 24M12-12l-24 24', fill: palette.pink },
  plus: { path: 'M0-16v32M-16 0h32', fill: palette.yellow },
  warning: { path: 'M0-18v21M0 18v.1', fill: palette.yellow },
  question: { path: 'M-10-10c0-14 21-14 21-1 0 9-11 8-11 17M0 20v.1', fill: palette.yellow },
} as const;

export function Mark({ kind }: { kind: keyof typeof MARKS }): ReactElement {
  return (
    <>
      <circle r={36} fill={MARKS[kind].fill} />
      <path d={MARKS[kind].path} strokeWidth={8} />
    </>
  );
}

export function Coin(): ReactElement {
  return (
    <>
      <circle r={38} fill={palette.yellow} />
      <Label text="¥" size={46} />
    </>
  );
}

export function Sparkle(): ReactElement {
  return (
    <path d="M0-26Q4-4 26 0 4 4 0 26-4 4-26 0-4-4 0-26z" fill={palette.yellow} strokeWidth={4} />
  );
}

export function Shield(): ReactElement {
  return (
    <>
      <path
        d="M0-100C30-80 58-74 84-74 88 10 62 72 0 102-62 72-88 10-84-74-58-74-30-80 0-100z"
        fill={palette.magenta}
      />
      <path
        d="M0-76C22-63 42-57 63-55 63 8 44 54 0 79z"
        fill={palette.pink}
        stroke="none"
        opacity={0.45}
      />
      <path d="M-36 0l26 28 48-56" stroke={palette.white} strokeWidth={18} />
    </>
  );
}

/** A generic sticker, deliberately unlike the operator's own design. */
export function TsSticker({ color }: { color: string }): ReactElement {
  return (
    <>
      <rect x={-66} y={-82} width={132} height={164} rx={24} fill={color} />
      <circle cy={-20} r={46} fill={palette.white} stroke="none" />
      <Label text="TS" size={50} y={-20} color={color} />
      <path d="M-38 44h76M-38 61h46" stroke={palette.white} strokeWidth={8} />
    </>
  );
}

export function Policy({ color, angle = 0 }: { color: string; angle?: number }): ReactElement {
  return (
    <g transform={`rotate(${angle})`}>
      <rect x={-90} y={-120} width={180} height={240} rx={16} fill={palette.white} />
      <path d="M-90-64v-40q0-16 16-16H74q16 0 16 16v40z" fill={color} />
      <path d="M-60-28H60M-60 4H60M-60 36H14M-60 68h44" stroke={palette.pale} strokeWidth={11} />
      <circle cx={50} cy={78} r={19} stroke={palette.magenta} strokeWidth={5} />
    </g>
  );
}

export function Magnifier(): ReactElement {
  return (
    <>
      <path d="M40 40l48 48" strokeWidth={28} />
      <path d="M50 50l38 38" stroke={palette.magenta} strokeWidth={16} />
      <circle r={58} fill={palette.sky} fillOpacity={0.55} strokeWidth={11} />
      <path d="M-36-8a37 37 0 0 1 28-28" stroke={palette.white} strokeWidth={9} />
    </>
  );
}

export function Calendar({ text }: { text: string }): ReactElement {
  return (
    <>
      <rect x={-120} y={-110} width={240} height={220} rx={24} fill={palette.white} />
      <path d="M-120-48v-38q0-24 24-24H96q24 0 24 24v38z" fill={palette.magenta} />
      <path d="M-62-128v40M62-128v40" strokeWidth={13} />
      <Label text={text} size={64} y={28} />
    </>
  );
}

export function Phone(): ReactElement {
  return (
    <>
      <rect x={-95} y={-165} width={190} height={330} rx={32} fill={palette.outline} />
      <rect x={-80} y={-130} width={160} height={124} rx={18} fill={palette.white} stroke="none" />
      <path d="M-66 28H20M-66 58H60M-24-149h48" stroke={palette.pale} strokeWidth={11} />
      <path d="M-54 116H54" stroke={palette.magenta} strokeWidth={44} />
      <path d="M-13 116l9 10 18-20" stroke={palette.white} />
    </>
  );
}
