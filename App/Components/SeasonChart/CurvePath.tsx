import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useColors } from '../../Theme';
import type { CurveStyle } from './CurveStyles';

export function CurvePath({
  path,
  curveStyle,
  testID,
}: {
  path: string;
  curveStyle: CurveStyle;
  testID?: string;
}): ReactElement | null {
  const colors = useColors();
  const { color, strokeWidth, strokeDasharray } = curveStyle;
  return path === '' ? null : (
    <Path
      testID={testID}
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={strokeWidth}
      strokeDasharray={strokeDasharray}
      strokeLinejoin="round"
    />
  );
}
