import { range } from 'es-toolkit/math';

import type { BikePart } from '@/logic/check';
import type { Shade } from '@/theme/bicycleColors';

type Point = { x: number; y: number };

/** An SVG path, stroked at `width` or else filled. */
export type Shape = {
  part: BikePart;
  shade: Shade;
  path: string;
  width?: number;
  opacity?: number;
};

export const VIEW_BOX = { x: -18, y: -10, width: 400, height: 240 } as const;

const REAR_HUB: Point = { x: 82, y: 152 };
const FRONT_HUB: Point = { x: 282, y: 152 };
const CRANK_AXLE: Point = { x: 160, y: 160 };

function createCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** Angles are in degrees, clockwise from three o'clock. */
function formatPolarPoint({ x, y }: Point, radius: number, degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${(x + radius * Math.cos(radians)).toFixed(1)} ${(y + radius * Math.sin(radians)).toFixed(1)}`;
}

/** The arc runs clockwise and spans at most 180 degrees. */
function createArcPath(centre: Point, radius: number, from: number, to: number): string {
  return `M${formatPolarPoint(centre, radius, from)}A${radius} ${radius} 0 0 1 ${formatPolarPoint(centre, radius, to)}`;
}

function createWheelShapes(hub: Point): Shape[] {
  const spokes = range(24).map((index) => {
    const rimAngle = index * 15;
    const hubAngle = rimAngle + (index % 2 === 0 ? 60 : -60);
    return `M${formatPolarPoint(hub, 6, hubAngle)}L${formatPolarPoint(hub, 49, rimAngle)}`;
  });
  return [
    { part: 'wheels', shade: 'main', width: 0.7, path: spokes.join('') },
    { part: 'wheels', shade: 'main', width: 4, path: createCirclePath(hub, 49) },
    { part: 'wheels', shade: 'light', width: 1.5, path: createCirclePath(hub, 50) },
    { part: 'wheels', shade: 'main', path: createCirclePath(hub, 7) },
    { part: 'tyres', shade: 'dark', width: 7, path: createCirclePath(hub, 54.5) },
    { part: 'tyres', shade: 'main', width: 1.5, path: createCirclePath(hub, 53) },
    {
      part: 'tyres',
      shade: 'light',
      width: 2.6,
      path: `M${formatPolarPoint(hub, 48, 112)}L${formatPolarPoint(hub, 41, 112)}`,
    },
    { part: 'reflectors', shade: 'main', width: 6, path: createArcPath(hub, 35, 48, 74) },
    { part: 'reflectors', shade: 'light', width: 1.5, path: createArcPath(hub, 35, 53, 69) },
  ];
}

const BASKET_MESH = 'M278 42l3 39M290 42l1 39M302 42l-1 39M314 42l-3 39M268 55h56M270 68h52';

/** A city bike facing right, in painting order: far side first. */
export const BICYCLE_SHAPES: readonly Shape[] = [
  { part: 'pedals', shade: 'dark', width: 5, path: 'M160 160l-13-22M138 137h18' },
  ...createWheelShapes(REAR_HUB),
  ...createWheelShapes(FRONT_HUB),

  // Mudguards, their stays, the rack and the stand.
  { part: 'frame', shade: 'main', width: 4, path: createArcPath(REAR_HUB, 63, 176, 356) },
  { part: 'frame', shade: 'main', width: 4, path: createArcPath(FRONT_HUB, 63, 160, 308) },
  { part: 'frame', shade: 'light', width: 1.3, path: 'M82 152L20 147M282 152l-60 14' },
  { part: 'frame', shade: 'light', width: 2.2, path: 'M82 152L48 79M82 152l10-73M112 79l24 9' },
  { part: 'frame', shade: 'light', width: 4, path: 'M34 74q0 5 6 5h70q6 0 7-7' },
  { part: 'frame', shade: 'light', width: 3.5, path: 'M82 152l-16 57h-8' },

  // The basket.
  { part: 'frame', shade: 'dark', opacity: 0.55, path: 'M266 41h60l-6 41h-48z' },
  { part: 'frame', shade: 'main', width: 1.3, path: BASKET_MESH },
  { part: 'frame', shade: 'light', width: 2.2, path: 'M266 42l5 35q1 5 6 5h38q5 0 6-5l5-35' },
  { part: 'frame', shade: 'light', width: 2.2, path: 'M308 83l-26 69M250 54h17' },
  { part: 'frame', shade: 'light', width: 4.5, path: 'M264 41h64' },

  { part: 'saddle', shade: 'light', width: 4.5, path: 'M137 84l-8-28' },
  { part: 'handlebar', shade: 'light', width: 5, path: 'M250 58l-7-23' },

  // The stays, seat tube, step-through tubes, fork and head tube.
  { part: 'frame', shade: 'main', width: 4.5, path: 'M138 89L82 152l78 8' },
  { part: 'frame', shade: 'main', width: 7, path: 'M160 160l-24-80' },
  { part: 'frame', shade: 'main', width: 5.5, path: 'M252 64C206 76 204 138 152 131' },
  { part: 'frame', shade: 'main', width: 8, path: 'M256 78C220 92 216 160 170 160h-10' },
  { part: 'frame', shade: 'main', width: 5.5, path: 'M257 82l14 46q4 15 11 24' },
  { part: 'frame', shade: 'main', width: 10, path: 'M250 58l7 24' },
  { part: 'frame', shade: 'light', width: 1.6, path: 'M240 87c-9 7-15 18-21 29M141 97l5 17' },
  { part: 'frame', shade: 'light', width: 3, path: 'M244 56l10-3M253 87l10-3M132 80l8-2' },

  // The rear drum, the front calliper, the cables and the lever.
  { part: 'brakes', shade: 'dark', path: createCirclePath(REAR_HUB, 14) },
  { part: 'brakes', shade: 'main', width: 2.5, path: createCirclePath(REAR_HUB, 14) },
  { part: 'brakes', shade: 'main', width: 1.5, path: 'M231 25c34-8 30 34 35 62' },
  { part: 'brakes', shade: 'main', width: 1.5, path: 'M231 25c26 4 22 24 9 36' },
  { part: 'brakes', shade: 'main', width: 4, path: 'M265 87q9 4 7 15' },
  { part: 'brakes', shade: 'light', width: 5, path: 'M266 104.5l13-2' },
  { part: 'brakes', shade: 'light', width: 3.2, path: 'M230 21v6q-8 8-24 8' },

  { part: 'chain', shade: 'main', width: 3, path: 'M83 144l79-2M80 160l77 18' },
  { part: 'chain', shade: 'dark', path: createCirclePath(CRANK_AXLE, 18) },
  { part: 'chain', shade: 'main', width: 3, path: createCirclePath(CRANK_AXLE, 18) },
  { part: 'chain', shade: 'light', width: 1.5, path: createCirclePath(CRANK_AXLE, 11) },
  { part: 'chain', shade: 'main', path: createCirclePath(REAR_HUB, 9) },
  { part: 'wheels', shade: 'light', path: createCirclePath(REAR_HUB, 4) },
  { part: 'wheels', shade: 'light', path: createCirclePath(FRONT_HUB, 4) },

  { part: 'pedals', shade: 'light', width: 5, path: 'M160 160l15 26' },
  { part: 'pedals', shade: 'light', path: createCirclePath(CRANK_AXLE, 5) },
  { part: 'pedals', shade: 'main', width: 7, path: 'M166 187h19' },
  { part: 'pedals', shade: 'light', width: 1.8, path: 'M170 187h11' },

  { part: 'saddle', shade: 'light', width: 1.6, path: 'M112 56l8 2-8 2.5 8 2-5 2 16 1 12-11' },
  {
    part: 'saddle',
    shade: 'main',
    path: 'M104 48c0-9 12-9 22-6 9 3 18 3 27 3 7 0 7 7 0 8-12 1-20 4-34 4-9 0-15-2-15-9z',
  },
  { part: 'saddle', shade: 'light', width: 1.8, path: 'M110 46q5-2 13 1' },

  { part: 'handlebar', shade: 'light', width: 4.5, path: 'M243 35c9-7 6-16-6-15l-20 3' },
  { part: 'handlebar', shade: 'main', width: 8, path: 'M219 22.7l-18 2.7' },
  { part: 'handlebar', shade: 'main', path: createCirclePath({ x: 243, y: 35 }, 4.5) },

  { part: 'bell', shade: 'main', path: 'M229 15a8 8.5 0 0 1 16 0z' },
  { part: 'bell', shade: 'light', width: 2.2, path: 'M228 15.5h18M237 5v1' },

  { part: 'headlamp', shade: 'light', opacity: 0.1, path: 'M337 80l45-4v46l-45-31z' },
  { part: 'headlamp', shade: 'main', path: 'M335 77v17c-11 0-18-3-18-8.5s7-8.5 18-8.5z' },
  { part: 'headlamp', shade: 'light', width: 4, path: 'M336 78.5v14' },

  { part: 'reflectors', shade: 'main', width: 8, path: 'M20 127l6-12' },
  { part: 'reflectors', shade: 'light', width: 2.2, path: 'M19.5 125.5l4.5-9' },
];

/** Rings around the parts that are too small or thin to find by colour alone. */
export const PART_MARKERS: Partial<Record<BikePart, (Point & { radius: number })[]>> = {
  brakes: [
    { x: 220, y: 28, radius: 23 },
    { x: 270, y: 96, radius: 20 },
    { ...REAR_HUB, radius: 25 },
  ],
  wheels: [
    { ...REAR_HUB, radius: 48 },
    { ...FRONT_HUB, radius: 48 },
  ],
  handlebar: [{ x: 227, y: 31, radius: 36 }],
  saddle: [{ x: 131, y: 55, radius: 36 }],
  pedals: [{ x: 163, y: 163, radius: 42 }],
  headlamp: [{ x: 329, y: 86, radius: 23 }],
  reflectors: [
    { x: 23, y: 121, radius: 19 },
    { x: 99, y: 182, radius: 17 },
    { x: 299, y: 182, radius: 17 },
  ],
  bell: [{ x: 237, y: 13, radius: 18 }],
};
