import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function RegisterScreen(): ReactElement {
  return <Screen title="Register">{null}</Screen>;
}
