import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function WelcomeScreen(): ReactElement {
  return <Screen title="Welcome">{null}</Screen>;
}
