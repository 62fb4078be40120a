import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Blossoms, Dots, pigments } from './Shapes';

const BARK_COLOR = '#2B2433';

export function Blackthorn(): ReactElement {
  return (
    <G>
      <Path
        d="M6 56 19 44 6 34 21 42 33 30 25 9 35 28 55 11 41 26 59 31 39 28 28 40 41 56 26 42 9 60Z"
        fill={BARK_COLOR}
      />
      <Blossoms
        at={[
          [19, 26, 10],
          [44, 41, -15],
        ]}
        radius={10}
      />
      <Blossoms
        at={[
          [41, 15, 30],
          [25, 52, 0],
        ]}
        radius={7.5}
      />
      <Dots
        at={[
          [32, 35],
          [52, 23],
          [11, 44],
        ]}
        radius={2}
        color={pigments.white}
      />
    </G>
  );
}
