import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Blades, Dots, type Placement, Stroke, createWhorl, pigments } from './Shapes';

const FLOWERS: Placement[] = [
  [41, 53],
  [49, 47, 20],
  [40, 44, 40],
];

export function NorwayMaple(): ReactElement {
  return (
    <G>
      <Path
        d="M31 6Q33 13 35 16L39 14Q36 22 38 26L45 19 46 22 55 20Q51 26 50 29L53 31Q46 33 44 36L49 41Q38 43 31 41Q24 43 13 41L18 36Q16 33 9 31L12 29Q11 26 7 20L16 22 17 19 24 26Q26 22 23 14L27 16Q29 13 31 6Z"
        fill={pigments.green}
      />
      <Stroke
        d="M31 15V41L15 26M31 41 47 26M31 41 20 39M31 41 42 39"
        color={pigments.lime}
        width={0.8}
      />
      <Stroke
        d="M31 41Q31 54 27 64M28 61 41 53M28 61 40 44M28 61 49 47"
        color={pigments.darkGreen}
        width={1.4}
      />
      <Blades
        at={FLOWERS.flatMap(center => createWhorl(center, 5))}
        length={5.2}
        width={3.8}
        profile="rounded"
        color="#B9CC33"
      />
      <Dots at={FLOWERS} radius={1.4} color={pigments.darkGreen} />
    </G>
  );
}
