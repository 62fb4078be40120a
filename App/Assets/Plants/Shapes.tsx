/** Shapes that the plant drawings share. Coordinates are 0 to 64; angles are degrees clockwise from up. */
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

export const pigments = {
  bark: '#5B3F2C',
  darkGreen: '#2F6238',
  green: '#4A8A42',
  lightGreen: '#86B94E',
  lime: '#D3E27A',
  white: '#FFFDF7',
  cream: '#FBF0C4',
  yellow: '#FFD836',
  gold: '#F2AE1C',
  pink: '#EE7F9D',
  red: '#B92440',
} as const;

/** The centre of a shape and its rotation. */
export type Placement = readonly [x: number, y: number, angle?: number];

function rotatePoint(x: number, y: number, angle: number): [number, number] {
  const radians = (angle * Math.PI) / 180;
  return [
    x * Math.cos(radians) - y * Math.sin(radians),
    x * Math.sin(radians) + y * Math.cos(radians),
  ];
}

function formatPoint([originX, originY, angle = 0]: Placement, x: number, y: number): string {
  const [offsetX, offsetY] = rotatePoint(x, y, angle);
  return `${(originX + offsetX).toFixed(2)} ${(originY + offsetY).toFixed(2)}`;
}

/** Returns `count` placements that share a centre and point in evenly spaced directions. */
export function createWhorl([x, y, angle = 0]: Placement, count: number): Placement[] {
  return Array.from({ length: count }, (_, index) => [x, y, angle + (index * 360) / count]);
}

/** Returns `count` evenly spaced placements at the distance `radius` from a centre. */
export function createRing(center: Placement, count: number, radius: number): Placement[] {
  return createWhorl(center, count).map(([x, y, angle = 0]) => {
    const [offsetX, offsetY] = rotatePoint(0, -radius, angle);
    return [x + offsetX, y + offsetY, angle];
  });
}

interface StrokeProps {
  d: string;
  color: string;
  width: number;
}

export function Stroke({ d, color, width }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface DotsProps {
  at: readonly Placement[];
  radius: number;
  color: string;
}

export function Dots({ at, radius, color }: DotsProps): ReactElement {
  const arc = `a${radius} ${radius} 0 1 0`;
  const circles = at.map(
    ([x, y]) => `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`,
  );
  return <Path d={circles.join('')} fill={color} />;
}

/** Positions of the two Bézier control points along a blade, as fractions of its length. */
const BLADE_PROFILES = {
  pointed: [0.2, 0.65],
  obovate: [0.6, 0.8],
  rounded: [0.4, 1],
} as const;

interface BladesProps {
  at: readonly Placement[];
  length: number;
  width: number;
  color: string;
  profile?: keyof typeof BLADE_PROFILES;
  veinColor?: string;
}

/** Petals or leaves, drawn as one path so that a list of illustrations has few native views. */
export function Blades({
  at,
  length,
  width,
  color,
  profile = 'pointed',
  veinColor,
}: BladesProps): ReactElement {
  const [lower, upper] = BLADE_PROFILES[profile];
  const reach = width * 0.67;
  const outlines = at.map(base => {
    const getPoint = (x: number, fraction: number) => formatPoint(base, x, -length * fraction);
    const rightEdge = [getPoint(reach, lower), getPoint(reach, upper), getPoint(0, 1)];
    const leftEdge = [getPoint(-reach, upper), getPoint(-reach, lower), getPoint(0, 0)];
    return `M${getPoint(0, 0)}C${rightEdge.join(' ')} ${leftEdge.join(' ')}`;
  });
  return (
    <G>
      <Path d={outlines.join('')} fill={color} />
      {veinColor && <Rays at={at} length={length * 0.8} width={0.7} color={veinColor} />}
    </G>
  );
}

interface RaysProps {
  at: readonly Placement[];
  length: number;
  width: number;
  color: string;
}

export function Rays({ at, length, width, color }: RaysProps): ReactElement {
  const lines = at.map(base => `M${formatPoint(base, 0, 0)}L${formatPoint(base, 0, -length)}`);
  return <Stroke d={lines.join('')} color={color} width={width} />;
}

interface BlossomsProps {
  at: readonly Placement[];
  radius: number;
  petalColor?: string;
  antherColor?: string;
}

/** The five-petalled flowers of the rose family. */
export function Blossoms({
  at,
  radius,
  petalColor = pigments.white,
  antherColor = pigments.gold,
}: BlossomsProps): ReactElement {
  const stamenLength = radius * 0.42;
  const anthers = at.flatMap(center => createRing(center, 10, stamenLength));
  return (
    <G>
      <Blades
        at={at.flatMap(center => createWhorl(center, 5))}
        length={radius}
        width={radius * 0.74}
        profile="rounded"
        color={petalColor}
      />
      <Rays
        at={at.flatMap(center => createWhorl(center, 10))}
        length={stamenLength}
        width={radius * 0.03}
        color={antherColor}
      />
      <Dots at={anthers} radius={radius * 0.065} color={antherColor} />
      <Dots at={at} radius={radius * 0.15} color={pigments.lightGreen} />
    </G>
  );
}
