import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function FeedbackScreen(): ReactElement {
  return <Screen title="Feedback">{null}</Screen>;
}
