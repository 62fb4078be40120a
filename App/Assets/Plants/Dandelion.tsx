import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Dots, type Placement, Rays, Stroke, createRing, createWhorl, pigments } from './Shapes';

const FLOWER: Placement = [32, 24];
const LEAF = 'M0 0-3-8-7-8-3-13-8-15-3-19-6-23 0-30 6-23 3-19 8-15 3-13 7-8 3-8Z';

export function Dandelion(): ReactElement {
  return (
    <G>
      <Path d={LEAF} transform="translate(30 64) rotate(-43)" fill={pigments.darkGreen} />
      <Path d={LEAF} transform="translate(34 64) rotate(43)" fill={pigments.darkGreen} />
      <Stroke d="M32 64V36" color={pigments.green} width={2.6} />
      <Rays at={createWhorl(FLOWER, 28)} length={16} width={2.7} color={pigments.gold} />
      <Rays at={createWhorl([32, 24, 8], 21)} length={12} width={2.5} color={pigments.yellow} />
      <Rays at={createWhorl(FLOWER, 13)} length={6.5} width={1.6} color={pigments.gold} />
      <Dots at={createRing(FLOWER, 6, 2.2)} radius={0.8} color={pigments.yellow} />
    </G>
  );
}
