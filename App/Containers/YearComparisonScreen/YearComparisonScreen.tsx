import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function YearComparisonScreen(): ReactElement {
  return <Screen title="YearComparison">{null}</Screen>;
}
