import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Blades, Blossoms, Dots, type Placement, Stroke, createWhorl, pigments } from './Shapes';

const FLOWER: Placement = [29, 35, 12];

export function Apple(): ReactElement {
  return (
    <G>
      <Blades
        at={[
          [29, 35, -28],
          [29, 35, 122],
          [29, 35, 195],
        ]}
        length={27}
        width={14}
        color={pigments.green}
        veinColor={pigments.lime}
      />
      <Stroke d="M32 32 43 15M32 32 51 25" color={pigments.darkGreen} width={1.5} />
      <Dots
        at={[
          [43, 14],
          [52, 24],
        ]}
        radius={4.4}
        color="#D9426E"
      />
      <Blades
        at={createWhorl(FLOWER, 5)}
        length={19}
        width={14.5}
        profile="rounded"
        color={pigments.pink}
      />
      <Blossoms at={[FLOWER]} radius={16} petalColor="#FFEFF1" />
    </G>
  );
}
