import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function AssistantScreen(): ReactElement {
  return (
    <Screen title="Assistant" isTabRoot>
      {null}
    </Screen>
  );
}
