import { Fragment, memo, type ReactElement } from 'react';
import { G, Line, Path, Text } from 'react-native-svg';

import { useFormatter } from '../../Helpers/Formatter';
import { getCalendarDate, type SeasonComparison } from '../../Models/SeasonSeries';
import { fontFamilies, textStyles, useColors } from '../../Theme';
import { CHART_MARGIN, type ChartLayout } from './ChartLayout';
import { CurvePath } from './CurvePath';
import { CURRENT_CURVE, FORECAST_CURVE, PAST_CURVES } from './CurveStyles';

interface ChartPlotProps {
  comparison: SeasonComparison;
  layout: ChartLayout;
  width: number;
}

const FONT_SIZE = textStyles.caption.fontSize;

/** The axes and curves, which do not change while a finger moves over the chart. */
export const ChartPlot = memo(
  ({ comparison: { current, past }, layout, width }: ChartPlotProps): ReactElement => {
    const colors = useColors();
    const { formatDate } = useFormatter();
    const { getX, getY } = layout;
    const axisText = {
      fontFamily: fontFamilies.regular,
      fontSize: FONT_SIZE,
      fill: colors.textSecondary,
    };

    return (
      <G>
        {layout.gtsTicks.map(gts => (
          <Fragment key={gts}>
            <Line
              x1={CHART_MARGIN.left}
              x2={width - CHART_MARGIN.right}
              y1={getY(gts)}
              y2={getY(gts)}
              stroke={colors.border}
            />
            <Text {...axisText} x={CHART_MARGIN.left - 6} y={getY(gts) + 4} textAnchor="end">
              {gts}
            </Text>
          </Fragment>
        ))}
        {layout.monthLabelIndexes.map(index => (
          <Text key={index} {...axisText} x={getX(index)} y={getY(0) + 19} textAnchor="middle">
            {formatDate(getCalendarDate(index), 'shortMonth')}
          </Text>
        ))}
        {layout.bandPath !== '' && <Path d={layout.bandPath} fill={colors.band} />}
        {past.map(({ season }, index) => (
          <CurvePath
            key={season}
            testID={`curve-${season}`}
            path={layout.pastPaths[index]}
            curveStyle={PAST_CURVES[index]}
          />
        ))}
        <CurvePath
          testID={`curve-${current.season}`}
          path={layout.currentPath}
          curveStyle={CURRENT_CURVE}
        />
        <CurvePath path={layout.forecastPath} curveStyle={FORECAST_CURVE} />
        {layout.labels.map(({ season, x, y }) => {
          const curveStyle =
            PAST_CURVES[past.findIndex(series => series.season === season)] ?? CURRENT_CURVE;
          const labelText = {
            x: x + 5,
            y: y + 3,
            fontFamily: fontFamilies.bold,
            fontSize: FONT_SIZE,
          };
          return (
            <Fragment key={season}>
              <Text {...labelText} stroke={colors.surface} strokeWidth={3} strokeLinejoin="round">
                {season}
              </Text>
              <Text {...labelText} fill={colors[curveStyle.textColor]}>
                {season}
              </Text>
            </Fragment>
          );
        })}
      </G>
    );
  },
);
