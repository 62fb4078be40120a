import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function ApiaryAlertsScreen(): ReactElement {
  return <Screen title="ApiaryAlerts">{null}</Screen>;
}
