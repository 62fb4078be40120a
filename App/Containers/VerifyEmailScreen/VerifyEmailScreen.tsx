import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function VerifyEmailScreen(): ReactElement {
  return <Screen title="VerifyEmail">{null}</Screen>;
}
