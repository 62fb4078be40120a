import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function CreditsScreen(): ReactElement {
  return <Screen title="Credits">{null}</Screen>;
}
