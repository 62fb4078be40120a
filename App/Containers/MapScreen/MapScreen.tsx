import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function MapScreen(): ReactElement {
  return (
    <Screen title="Map" isTabRoot>
      {null}
    </Screen>
  );
}
