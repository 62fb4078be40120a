import { memo, type ReactElement } from 'react';
import Svg, { Polygon } from 'react-native-svg';

const ROW_COUNT = 8;
const COLUMN_COUNT = 8;
const COLUMN_SPACING = 62;
const ROW_SPACING = 54;
const CELL_POINTS = '0,-32 28,-16 28,16 0,32 -28,16 -28,-16';
// The length shares no factor with COLUMN_COUNT, so that the rows do not repeat.
const CELL_OPACITIES = [0.5, 1, 0.25, 0.7, 0.35, 0.9, 0.15, 0.6, 1, 0.3, 0.75];

/** A decorative background that fills its parent and fades towards the bottom. */
export const Honeycomb = memo(function HoneycombBackground({
  color,
}: {
  color: string;
}): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 400 360"
      preserveAspectRatio="xMidYMid slice"
    >
      {Array.from({ length: ROW_COUNT * COLUMN_COUNT }, (_, index) => {
        const row = Math.floor(index / COLUMN_COUNT);
        const x = ((index % COLUMN_COUNT) - (row % 2) / 2) * COLUMN_SPACING;
        const opacity =
          CELL_OPACITIES[index % CELL_OPACITIES.length] * 0.24 * (1 - row / ROW_COUNT);
        return (
          <Polygon
            key={index}
            points={CELL_POINTS}
            transform={`translate(${x} ${row * ROW_SPACING})`}
            fill={color}
            fillOpacity={opacity}
          />
        );
      })}
    </Svg>
  );
});
