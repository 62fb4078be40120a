import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Blades, Dots, type Placement, Stroke, createWhorl, pigments } from './Shapes';

const FLOWERS: Placement[] = [
  [20, 23, 30],
  [44, 23, 60],
  [32, 32, 45],
  [16, 38, 10],
  [48, 38, -10],
];

export function Rapeseed(): ReactElement {
  return (
    <G>
      <Stroke
        d="M32 64V14M32 49 16 38M32 49 48 38M32 34 20 23M32 34 44 23"
        color={pigments.darkGreen}
        width={1.8}
      />
      <Blades
        at={[
          [32, 59, -58],
          [32, 57, 60],
        ]}
        length={17}
        width={4}
        color={pigments.darkGreen}
      />
      <Blades
        at={[
          [30, 18, -38],
          [32, 16, 0],
          [34, 18, 38],
        ]}
        length={9.5}
        width={4}
        profile="rounded"
        color={pigments.lime}
      />
      <Blades
        at={FLOWERS.flatMap(center => createWhorl(center, 4))}
        length={8.4}
        width={6.6}
        profile="rounded"
        color={pigments.yellow}
      />
      <Dots at={FLOWERS} radius={1.5} color={pigments.lightGreen} />
    </G>
  );
}
