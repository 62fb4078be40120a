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
  /** True when the standard scale shows the day's differences in nearly one colour. */
  isFitSuggested: boolean;
  toggleFit: () => void;
}

export function useGtsScale(values: CellValues | undefined): GtsScale {
  const dispatch = useAppDispatch();
  const isFitted = useAppSelector(selectIsScaleFitted);
  const fittedRange = useMemo(() => fitRange(values ?? []), [values]);
  // Every value is 0 until the season's first mild day has been measured.
  const hasPositiveValue = values?.some(Boolean) ?? false;
  return {
    range: isFitted ? fittedRange : STANDARD_GTS_RANGE,
    isFitted,
    isFitSuggested: !isFitted && hasPositiveValue && !isReadableOnStandardScale(fittedRange),
    toggleFit: () => dispatch(scaleToggled()),
  };
}
