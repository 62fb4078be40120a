import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function SettingsScreen(): ReactElement {
  return <Screen title="Settings">{null}</Screen>;
}
