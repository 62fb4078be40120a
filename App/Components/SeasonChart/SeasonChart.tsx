import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { useFormatter } from '../../Helpers/Formatter';
import {
  findLastValueIndex,
  getCalendarDate,
  type SeasonComparison,
} from '../../Models/SeasonSeries';
import { spacing, useColors } from '../../Theme';
import { AppText } from '../AppText';
import { CHART_MARGIN, createChartLayout } from './ChartLayout';
import { ChartPlot } from './ChartPlot';
import { CurvePath } from './CurvePath';
import { CURRENT_CURVE, FORECAST_CURVE, NORMAL_CURVE, PAST_CURVES } from './CurveStyles';

const ACCESSIBILITY_STEP_DAYS = 7;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeasonChartProps {
  comparison: SeasonComparison;
  /** The calendar index of the last day on the x axis. */
  endIndex: number;
  height: number;
}

/** Cumulative GTS curves, with the values of the touched day below them. */
export function SeasonChart({ comparison, endIndex, height }: SeasonChartProps): ReactElement {
  const { t } = useTranslation('seasons');
  const colors = useColors();
  const { formatDate, formatGts } = useFormatter();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const layout = useMemo(
    () => (width > 0 ? createChartLayout(comparison, endIndex, width, height) : null),
    [comparison, endIndex, width, height],
  );

  const { current, forecast, past, normal } = comparison;
  const index = Math.max(0, Math.min(touchedIndex ?? findLastValueIndex(current.values), endIndex));
  const isForecastDay =
    typeof current.values[index] !== 'number' && typeof forecast[index] === 'number';
  const curveReadings = [
    isForecastDay
      ? {
          label: t('forecast', { season: current.season }),
          gts: forecast[index] ?? null,
          curveStyle: FORECAST_CURVE,
        }
      : {
          label: String(current.season),
          gts: current.values[index] ?? null,
          curveStyle: CURRENT_CURVE,
        },
    ...past.map(({ season, values }, pastIndex) => ({
      label: String(season),
      gts: values[index] ?? null,
      curveStyle: PAST_CURVES[pastIndex],
    })),
  ];
  const readings = [
    ...curveReadings,
    { label: t('normal'), gts: normal.mean[index] ?? null, curveStyle: NORMAL_CURVE },
  ];
  const dateText = formatDate(getCalendarDate(index));

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    setTouchedIndex(layout && layout.getIndex(nativeEvent.locationX));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('chartLabel', {
        years: [current, ...past].map(series => series.season).join(', '),
      })}
      aria-valuetext={[
        dateText,
        ...readings.map(({ label, gts }) => `${label}: ${formatGts(gts)}`),
      ].join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        setTouchedIndex(
          index + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_DAYS,
        )
      }
    >
      <View
        style={[styles.plot, { height }]}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={selectTouchedDay}
        onResponderRelease={selectTouchedDay}
      >
        {layout && (
          <Svg width={width} height={height}>
            <ChartPlot comparison={comparison} layout={layout} width={width} />
            <Line
              x1={layout.getX(index)}
              x2={layout.getX(index)}
              y1={CHART_MARGIN.top}
              y2={layout.getY(0)}
              stroke={colors.controlBorder}
              strokeOpacity={0.6}
            />
            {[...curveReadings]
              .reverse()
              .map(({ label, gts, curveStyle }) =>
                gts === null ? null : (
                  <Circle
                    key={label}
                    cx={layout.getX(index)}
                    cy={layout.getY(gts)}
                    r={curveStyle.strokeWidth + 2}
                    fill={colors[curveStyle.color]}
                    stroke={colors.surface}
                    strokeWidth={1.5}
                  />
                ),
              )}
          </Svg>
        )}
      </View>
      <AppText variant="secondaryStrong">{dateText}</AppText>
      <View style={styles.readings}>
        {readings.map(({ label, gts, curveStyle }) => (
          <View key={label} style={styles.reading}>
            <Svg width={18} height={10}>
              <CurvePath path="M0 5H18" curveStyle={curveStyle} />
            </Svg>
            <AppText variant="secondary" color="textSecondary" style={styles.readingText}>
              {label}: <AppText variant="secondaryStrong">{formatGts(gts)}</AppText>
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    marginHorizontal: -spacing.half,
    marginBottom: spacing.single,
    pointerEvents: 'box-only',
  },
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.double,
    rowGap: 2,
    marginTop: 2,
  },
  reading: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  readingText: { flexShrink: 1 },
});
