import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function KnowledgeScreen(): ReactElement {
  return (
    <Screen title="Knowledge" isTabRoot>
      {null}
    </Screen>
  );
}
