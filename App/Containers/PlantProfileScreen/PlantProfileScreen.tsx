import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function PlantProfileScreen(): ReactElement {
  return <Screen title="PlantProfile">{null}</Screen>;
}
