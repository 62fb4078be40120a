import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function ApiariesScreen(): ReactElement {
  return (
    <Screen title="Apiaries" isTabRoot>
      {null}
    </Screen>
  );
}
