import type { ReactElement, ReactNode } from 'react';

/** Entrances end within one period, and loops repeat every period. */
export const ANIMATION_PERIOD_SEC = 1;

const LOOP = `${ANIMATION_PERIOD_SEC}s infinite`;

export const ANIMATION_CSS = `
  .pop, .roll, .bob, .spin, .pulse { transform-box: fill-box; transform-origin: center }
  .pop { animation: pop 0.45s cubic-bezier(0.3, 1.6, 0.6, 1) both }
  .roll { animation: roll 0.9s cubic-bezier(0.2, 0.7, 0.3, 1) both }
  .fade { animation: fade 0.3s ease-out both }
  .bob { animation: bob ${LOOP} ease-in-out }
  .spin { animation: spin ${LOOP} linear }
  .pulse { animation: pulse ${LOOP} ease-in-out }
  @keyframes pop { from { opacity: 0; scale: 0.4 } }
  @keyframes roll { from { translate: -620px } }
  @keyframes fade { from { opacity: 0 } }
  @keyframes bob { 50% { translate: 0 -7px } }
  @keyframes spin { to { rotate: 180deg } }
  @keyframes pulse { 50% { scale: 1.1 } }
`;

type Props = {
  x: number;
  y: number;
  scale?: number;
  /** The position in the sequence of entrances, from 0 to 4. */
  order?: number;
  entrance?: 'pop' | 'roll';
  loop?: 'bob' | 'pulse';
  children: ReactNode;
};

/** Moves the origin of `children` to (`x`, `y`) and animates them. */
export function Layer({
  x,
  y,
  scale = 1,
  order = 0,
  entrance = 'pop',
  loop,
  children,
}: Props): ReactElement {
  return (
    <g transform={`translate(${x} ${y}) scale(${scale})`}>
      <g className={entrance} style={{ animationDelay: `${order * 0.12}s` }}>
        <g className={loop}>{children}</g>
      </g>
    </g>
  );
}
