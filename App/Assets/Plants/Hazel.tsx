import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Blades, Rays, Stroke, pigments } from './Shapes';

const CATKINS = 'M19 23C18 31 18 38 20 46M29 21C29 32 30 43 33 54M39 20C40 27 41 35 44 42';

export function Hazel(): ReactElement {
  return (
    <G>
      <Stroke
        d="M0 22C14 19 28 14 42 14L64 19M19 18v5M29 15v6M38 14l1 6"
        color={pigments.bark}
        width={2.4}
      />
      <Stroke d={CATKINS} color="#E5BC3E" width={6.4} />
      <Path d={CATKINS} fill="none" stroke="#B0801E" strokeWidth={4.4} strokeDasharray="0.9 2.3" />
      <Rays
        at={[
          [52, 24, 120],
          [52, 24, 150],
          [52, 24, 180],
        ]}
        length={5}
        width={1.1}
        color={pigments.red}
      />
      <Blades at={[[49, 16, 158]]} length={9.5} width={5} color={pigments.green} />
      <Blades at={[[25, 16, 25]]} length={7} width={4} color={pigments.green} />
    </G>
  );
}
