import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function ResetPasswordScreen(): ReactElement {
  return <Screen title="ResetPassword">{null}</Screen>;
}
