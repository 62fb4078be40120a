import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Dots, type Placement, Rays, Stroke, createWhorl, pigments } from './Shapes';

const LEAF =
  'M0 0-4-4-3.5-6-6-9-5-11-7-15-5-16-6.5-21-4-21-4.5-26-2-26 0-32 2-26 4.5-26 4-21 6.5-21 5-16 7-15 5-11 6-9 3.5-6 4-4Z';
const CATKINS = 'M32 40Q28 20 15 15M32 40Q31 20 28 7M32 40Q35 19 43 10M32 40Q41 24 53 21';
const BUR: Placement = [32, 47];

export function SweetChestnut(): ReactElement {
  return (
    <G>
      <Path d={LEAF} transform="translate(32 46) rotate(-62)" fill={pigments.darkGreen} />
      <Path d={LEAF} transform="translate(32 46) rotate(66)" fill={pigments.darkGreen} />
      <Stroke d="M32 46 9 34M32 46 56 35" color={pigments.lightGreen} width={0.7} />
      <Stroke d={CATKINS} color={pigments.cream} width={2.4} />
      <Path
        d={CATKINS}
        fill="none"
        stroke={pigments.cream}
        strokeWidth={4.8}
        strokeDasharray="0.8 1"
      />
      <Rays at={createWhorl(BUR, 26)} length={11.5} width={1} color={pigments.lime} />
      <Dots at={[BUR]} radius={8.4} color={pigments.lightGreen} />
      <Path
        d="M32 40.5C35 43 38 45 37.5 49C37 54 27 54 26.5 49C26 45 29 43 32 40.5Z"
        fill="#6E3418"
      />
    </G>
  );
}
