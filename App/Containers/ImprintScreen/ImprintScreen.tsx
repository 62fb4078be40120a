import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function ImprintScreen(): ReactElement {
  return <Screen title="Imprint">{null}</Screen>;
}
