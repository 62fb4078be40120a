import type { ColorName } from '../../Theme';

export interface CurveStyle {
  color: ColorName;
  textColor: ColorName;
  strokeWidth: number;
  strokeDasharray?: string;
}

export const CURRENT_CURVE: CurveStyle = {
  color: 'primaryStrong',
  textColor: 'accentText',
  strokeWidth: 3.5,
};
export const FORECAST_CURVE: CurveStyle = {
  ...CURRENT_CURVE,
  strokeWidth: 3,
  strokeDasharray: '4 3',
};
export const NORMAL_CURVE: CurveStyle = {
  color: 'band',
  textColor: 'textSecondary',
  strokeWidth: 10,
};

/** The curves differ in their stroke as well as their colour. */
export const PAST_CURVES: CurveStyle[] = [
  { color: 'firstCurve', textColor: 'firstCurve', strokeWidth: 1.6 },
  { color: 'secondCurve', textColor: 'secondCurve', strokeWidth: 2, strokeDasharray: '2 2' },
  { color: 'thirdCurve', textColor: 'thirdCurve', strokeWidth: 1.8, strokeDasharray: '9 3 2 3' },
];
