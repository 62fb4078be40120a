import { type ReactElement, useState } from 'react';

import { listSeasons } from '../Helpers/Dates';
import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

interface SeasonChipProps {
  season: number;
  /** The latest season that can be chosen. */
  lastSeason: number;
  accessibilityLabel: string;
  sheetTitle: string;
  onSelect: (season: number) => void;
}

/** A chip that shows `season` and opens a picker for one other season. */
export function SeasonChip({
  season,
  lastSeason,
  accessibilityLabel,
  sheetTitle,
  onSelect,
}: SeasonChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        label={String(season)}
        accessibilityLabel={accessibilityLabel}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={sheetTitle}
        options={listSeasons(lastSeason).map(value => ({ value, label: String(value) }))}
        selectedValue={season}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
