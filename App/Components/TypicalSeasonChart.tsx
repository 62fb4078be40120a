import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { countDaysBetween } from '../Helpers/Dates';
import { useFormatter } from '../Helpers/Formatter';
import { getTypicalBloomDate, TYPICAL_YEAR } from '../Helpers/KnowledgeContent';
import { getPlantName, PLANTS_BY_ID } from '../Models/Plants';
import { fontFamilies, textStyles, useColors } from '../Theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { PlantIllustration } from './PlantIllustration';

const HEIGHT = 264;
const MARGIN = { top: 62, right: 6, bottom: 22 };
const ILLUSTRATION_SIZE = 36;
const MARKER_OFFSET = { x: -12, y: -26 };
const NEW_YEAR = `${TYPICAL_YEAR}-01-01`;
const MONTH_CENTERS = [1, 2, 3, 4, 5, 6].map(month => `${TYPICAL_YEAR}-0${month}-15`);
const LAST_DAY_INDEX = 172;

const MARKERS = (['hazel', 'goat_willow', 'cherry', 'black_locust', 'linden'] as const).map(
  plantId => ({
    plantId,
    dayIndex: countDaysBetween(NEW_YEAR, getTypicalBloomDate(PLANTS_BY_ID[plantId])),
    gts: PLANTS_BY_ID[plantId].bloomGts,
  }),
);
const MAXIMUM_GTS = Math.max(...MARKERS.map(({ gts }) => gts));

/** A GTS curve through the typical bloom dates and values of the plant table. */
export function TypicalSeasonChart(): ReactElement {
  const { t } = useTranslation('knowledge');
  const { language, formatDate } = useFormatter();
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const baseline = HEIGHT - MARGIN.bottom;
  const scaleX = scaleLinear([0, LAST_DAY_INDEX], [0, width - MARGIN.right]);
  const scaleY = scaleLinear([0, MAXIMUM_GTS], [baseline, MARGIN.top]);
  const markers = MARKERS.map(marker => ({
    ...marker,
    x: scaleX(marker.dayIndex),
    y: scaleY(marker.gts),
  }));
  const points: [number, number][] = [
    [0, baseline],
    ...markers.map(({ x, y }): [number, number] => [x, y]),
  ];
  const description = MARKERS.map(({ plantId, gts }) =>
    t('figures.curve.point', { name: getPlantName(plantId, language), gts }),
  ).join(', ');
  const { fontSize } = textStyles.caption;

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={description}
        style={styles.chart}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <>
            <Svg width={width} height={HEIGHT}>
              <Path
                d={
                  area()
                    .y0(baseline)
                    .y1(([, y]) => y)
                    .curve(curveMonotoneX)(points) ?? ''
                }
                fill={colors.primaryTint}
              />
              <Line x1={0} x2={width} y1={baseline} y2={baseline} stroke={colors.border} />
              <Path
                d={line().curve(curveMonotoneX)(points) ?? ''}
                fill="none"
                stroke={colors.primaryStrong}
                strokeWidth={3}
              />
              {MONTH_CENTERS.map(date => (
                <Text
                  key={date}
                  x={scaleX(countDaysBetween(NEW_YEAR, date))}
                  y={HEIGHT - 4}
                  textAnchor="middle"
                  fontFamily={fontFamilies.regular}
                  fontSize={fontSize}
                  fill={colors.textSecondary}
                >
                  {formatDate(date, 'shortMonth')}
                </Text>
              ))}
              {markers.map(({ plantId, gts, x, y }) => (
                <G key={plantId}>
                  <Circle
                    cx={x}
                    cy={y}
                    r={5}
                    fill={colors.primaryStrong}
                    stroke={colors.surface}
                    strokeWidth={2}
                  />
                  <Text
                    x={x + MARKER_OFFSET.x}
                    y={y + MARKER_OFFSET.y - ILLUSTRATION_SIZE / 2 - 4}
                    textAnchor="middle"
                    fontFamily={fontFamilies.bold}
                    fontSize={fontSize}
                    fill={colors.textPrimary}
                  >
                    {gts}
                  </Text>
                </G>
              ))}
            </Svg>
            {markers.map(({ plantId, x, y }) => (
              <View
                key={plantId}
                style={[styles.marker, { left: x + MARKER_OFFSET.x, top: y + MARKER_OFFSET.y }]}
              >
                <PlantIllustration plantId={plantId} size={ILLUSTRATION_SIZE} />
              </View>
            ))}
          </>
        )}
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t('figures.curve.caption', {
          names: MARKERS.map(({ plantId }) => getPlantName(plantId, language)).join(', '),
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  marker: { position: 'absolute', margin: -ILLUSTRATION_SIZE / 2 },
});
