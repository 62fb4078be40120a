import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Blades, Dots, type Placement, Stroke, createRing, pigments } from './Shapes';

const FLOWER: Placement = [32, 29];

export function Sunflower(): ReactElement {
  return (
    <G>
      <Stroke d="M32 64V40" color={pigments.darkGreen} width={3} />
      <Blades
        at={[
          [32, 61, -62],
          [32, 61, 62],
        ]}
        length={19}
        width={9}
        color={pigments.darkGreen}
      />
      <Blades at={createRing([32, 29, 13], 14, 8)} length={15} width={6} color={pigments.gold} />
      <Blades at={createRing(FLOWER, 14, 8)} length={14} width={5.6} color={pigments.yellow} />
      <Dots at={[FLOWER]} radius={10.5} color={pigments.bark} />
      <Dots
        at={[
          ...createRing(FLOWER, 16, 8),
          ...createRing(FLOWER, 10, 5),
          ...createRing(FLOWER, 4, 2),
        ]}
        radius={0.8}
        color="#B57A2E"
      />
    </G>
  );
}
