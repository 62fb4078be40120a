import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Blades, Dots, type Placement, Stroke, createRing, pigments } from './Shapes';

const FLOWERING_CATKINS: Placement[] = [
  [28, 50, -48],
  [32, 39, 52],
];
const POLLEN = [
  ...createRing([18, 41], 9, 5.6),
  ...createRing([22.5, 45], 8, 5.4),
  ...createRing([42.5, 30.8], 9, 5.6),
  ...createRing([38, 34.4], 8, 5.4),
];
const SILVER_CATKINS: Placement[] = [
  [33, 29, -42],
  [36, 20, 20],
];

export function GoatWillow(): ReactElement {
  return (
    <G>
      <Stroke d="M25 64C29 48 33 34 36 19" color={pigments.bark} width={2.8} />
      <Blades
        at={FLOWERING_CATKINS}
        length={19}
        width={13}
        profile="rounded"
        color={pigments.cream}
      />
      <Dots at={POLLEN} radius={1.35} color={pigments.yellow} />
      <Blades at={SILVER_CATKINS} length={15} width={9} profile="rounded" color={pigments.white} />
      <Blades
        at={[...FLOWERING_CATKINS, ...SILVER_CATKINS]}
        length={5.5}
        width={4.4}
        color={pigments.bark}
      />
    </G>
  );
}
