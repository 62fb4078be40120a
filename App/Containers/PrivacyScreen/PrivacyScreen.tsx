import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function PrivacyScreen(): ReactElement {
  return <Screen title="Privacy">{null}</Screen>;
}
