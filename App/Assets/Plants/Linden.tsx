import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Blades, Dots, type Placement, Stroke, createRing, createWhorl, pigments } from './Shapes';

const FLOWERS: Placement[] = [
  [34, 51],
  [45, 50, 20],
  [52, 40, 40],
];

export function Linden(): ReactElement {
  return (
    <G>
      <Path
        d="M26 17C20 8 6 14 7 28C8 38 16 41 19 49C23 43 36 41 38 29C40 17 31 12 26 17Z"
        fill={pigments.darkGreen}
      />
      <Stroke
        d="M26 17Q22 29 20 42M25 21 12 24M25 21 34 28M22 29 13 33M22 29 30 35"
        color={pigments.lightGreen}
        width={0.8}
      />
      <Blades at={[[35, 7, 140]]} length={29} width={7} profile="rounded" color={pigments.lime} />
      <Stroke
        d="M26 17Q28 10 34 6L43 17Q44 28 43 36L34 51M43 36 45 50M43 36 52 40"
        color={pigments.green}
        width={1.2}
      />
      <Blades
        at={FLOWERS.flatMap(center => createWhorl(center, 5))}
        length={6.4}
        width={3.8}
        color={pigments.white}
      />
      <Dots
        at={FLOWERS.flatMap(center => createRing(center, 8, 3.2))}
        radius={0.7}
        color={pigments.gold}
      />
      <Dots at={FLOWERS} radius={1.5} color={pigments.yellow} />
    </G>
  );
}
