import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function ApiaryDetailScreen(): ReactElement {
  return <Screen title="ApiaryDetail">{null}</Screen>;
}
