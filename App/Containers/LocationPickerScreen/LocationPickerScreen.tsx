import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function LocationPickerScreen(): ReactElement {
  return <Screen title="LocationPicker">{null}</Screen>;
}
