import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Blades, Dots, type Placement, Stroke, createWhorl, pigments } from './Shapes';

const LEAFLETS: Placement[] = [-78, -112, -146, 180, 146, 112, 78].map(angle => [32, 41, angle]);
const FLOWERS: Placement[] = [
  [32, 9],
  [29, 15, 20],
  [35.5, 16],
  [26, 22],
  [32, 22, 30],
  [38, 23, 10],
  [23, 30, 15],
  [29, 29],
  [35, 30, 40],
  [41, 30],
  [26, 36],
  [32, 37, 20],
  [38, 36, 45],
];

export function HorseChestnut(): ReactElement {
  return (
    <G>
      <Blades
        at={LEAFLETS}
        length={22}
        width={7}
        profile="obovate"
        color={pigments.darkGreen}
        veinColor={pigments.lightGreen}
      />
      <Stroke d="M32 42V10" color={pigments.green} width={2} />
      <Blades
        at={FLOWERS.flatMap(center => createWhorl(center, 5))}
        length={4.2}
        width={3.6}
        profile="rounded"
        color={pigments.white}
      />
      <Dots at={FLOWERS.filter((_, index) => index % 2 === 0)} radius={1.1} color={pigments.gold} />
      <Dots at={FLOWERS.filter((_, index) => index % 2 === 1)} radius={1.1} color="#D9426E" />
    </G>
  );
}
