import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function InboxScreen(): ReactElement {
  return <Screen title="Inbox">{null}</Screen>;
}
