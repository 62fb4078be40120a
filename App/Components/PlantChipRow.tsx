import { type ReactElement, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { useFormatter } from '../Helpers/Formatter';
import type { PlantId } from '../Models/Generated/api';
import { getPlantName, PLANTS } from '../Models/Plants';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

// Leaves part of the previous chip visible, as a hint that the row scrolls.
const SCROLL_INSET = 56;

interface PlantChipRowProps {
  selectedPlantId: PlantId;
  onSelect: (plantId: PlantId) => void;
}

/** One chip per plant. The row starts scrolled to the selected one. */
export function PlantChipRow({ selectedPlantId, onSelect }: PlantChipRowProps): ReactElement {
  const { language } = useFormatter();
  const rowRef = useRef<ScrollView>(null);
  const initialPlantId = useRef(selectedPlantId).current;
  return (
    <ChipRow ref={rowRef}>
      {PLANTS.map(({ id }) => (
        <View
          key={id}
          onLayout={
            id === initialPlantId
              ? ({ nativeEvent }) =>
                  rowRef.current?.scrollTo({
                    x: Math.max(0, nativeEvent.layout.x - SCROLL_INSET),
                    animated: false,
                  })
              : undefined
          }
        >
          <Chip
            role="radio"
            label={getPlantName(id, language)}
            isSelected={id === selectedPlantId}
            onPress={() => onSelect(id)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
