import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Blades, Blossoms, Dots, Stroke, pigments } from './Shapes';

export function Cherry(): ReactElement {
  return (
    <G>
      <Blades
        at={[[39, 20, 78]]}
        length={18}
        width={9}
        color={pigments.darkGreen}
        veinColor={pigments.lightGreen}
      />
      <Stroke d="M39 20Q39 35 34 45M39 20Q46 28 47 39" color={pigments.darkGreen} width={1.4} />
      <Dots
        at={[
          [33, 50],
          [47.5, 44],
        ]}
        radius={6.8}
        color={pigments.red}
      />
      <Stroke d="M29 49q.5-2.5 3-3M43.5 43q.5-2.5 3-3" color={pigments.pink} width={1.2} />
      <Blossoms at={[[23, 25, -10]]} radius={16} />
    </G>
  );
}
