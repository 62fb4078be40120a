import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function ApiaryEditScreen(): ReactElement {
  return <Screen title="ApiaryEdit">{null}</Screen>;
}
