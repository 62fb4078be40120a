import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Blades, type Placement, Stroke, pigments } from './Shapes';

const LEAFLETS: Placement[] = [
  [23, 17, -80],
  [23, 17, 135],
  [20.5, 26, -100],
  [20.5, 26, 125],
  [19, 35, -115],
  [19, 35, 130],
  [18.5, 42, 182],
];
const FLOWERS: Placement[] = [
  [39, 15, 75],
  [40, 20, -125],
  [41, 23, 105],
  [42, 29, -130],
  [42, 32, 115],
  [42, 38, -140],
  [42, 41, 135],
  [41, 47, 195],
];

export function BlackLocust(): ReactElement {
  return (
    <G>
      <Stroke d="M6 10Q30 10 50 2" color={pigments.bark} width={2.6} />
      <Stroke d="M26 9Q19 24 18.5 43M34 7Q45 22 41 48" color={pigments.darkGreen} width={1.3} />
      <Blades
        at={LEAFLETS}
        length={10.5}
        width={5.6}
        profile="rounded"
        color={pigments.darkGreen}
      />
      <Blades at={FLOWERS} length={11} width={8} profile="rounded" color={pigments.white} />
      <Blades at={FLOWERS} length={7} width={2.6} color={pigments.lime} />
      <Blades at={FLOWERS} length={3.4} width={3} profile="rounded" color="#A5583A" />
    </G>
  );
}
