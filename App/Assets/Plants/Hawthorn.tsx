import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Blossoms, Stroke, pigments } from './Shapes';

const LEAF =
  'M0 0Q-11-6-12-14Q-8-15-4-12Q-9-17-8-21Q-5-21-3-19Q-4-25 0-27Q4-25 3-19Q5-21 8-21Q9-17 4-12Q8-15 12-14Q11-6 0 0Z';

export function Hawthorn(): ReactElement {
  return (
    <G>
      <Path d={LEAF} transform="translate(31 56) rotate(-55)" fill={pigments.darkGreen} />
      <Path d={LEAF} transform="translate(33 56) rotate(55)" fill={pigments.darkGreen} />
      <Stroke d="M32 56 15 44M32 56 49 44" color={pigments.lightGreen} width={0.7} />
      <Stroke d="M32 64V20M32 44 18 25M32 44 46 25" color={pigments.bark} width={1.8} />
      <Blossoms
        at={[
          [32, 14],
          [17, 24, 20],
          [47, 24, -20],
          [32, 33, 36],
        ]}
        radius={9.2}
        antherColor={pigments.red}
      />
    </G>
  );
}
