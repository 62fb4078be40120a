import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function AlertsScreen(): ReactElement {
  return (
    <Screen title="Alerts" isTabRoot>
      {null}
    </Screen>
  );
}
