import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function ForgotPasswordScreen(): ReactElement {
  return <Screen title="ForgotPassword">{null}</Screen>;
}
