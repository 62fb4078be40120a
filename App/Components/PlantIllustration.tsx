import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { PLANT_ARTWORK } from '../Assets/Plants';
import type { PlantId } from '../Models/Generated/api';

interface PlantIllustrationProps {
  plantId: PlantId;
  size: number;
}

/** A decorative drawing on a disc. Screen readers skip it, so show the plant's name beside it. */
export const PlantIllustration = memo(({ plantId, size }: PlantIllustrationProps) => {
  const { Drawing, backgroundColor } = PLANT_ARTWORK[plantId];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Drawing />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ disc: { overflow: 'hidden' } });
