import { useMemo } from 'react';

import type { CellValues } from '../../Components/Map/CellFeatures';
import { scaleToggled, selectIsScaleFitted } from '../../Stores/Grid/GridSlice';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import {
  fitRange,
  isReadableOnStandardScale,
  STANDARD_GTS_RANGE,
  type ValueRange,
} from '../../Components/Map/ColorScales';

export interface GtsScale {
  range: ValueRange;
  isFitted: boolean;
  /** False when the standard scale shows the day in nearly one colour. */
  isReadable: boolean;
  toggleFit: () => void;
}

export function useGtsScale(values: CellValues | undefined): GtsScale {
  const dispatch = useAppDispatch();
  const isFitted = useAppSelector(selectIsScaleFitted);
  const fittedRange = useMemo(() => fitRange(values ?? []), [values]);
  return {
    range: isFitted ? fittedRange : STANDARD_GTS_RANGE,
    isFitted,
    isReadable: isFitted || isReadableOnStandardScale(fittedRange),
    toggleFit: () => dispatch(scaleToggled()),
  };
}
