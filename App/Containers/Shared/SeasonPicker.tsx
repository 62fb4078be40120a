import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../Components/AppText';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { Chip } from '../../Components/Chip';
import { ChipGroup } from '../../Components/ChipGroup';
import { listSeasons } from '../../Helpers/Dates';
import { useAppDispatch } from '../../Stores/Hooks';
import {
  COMPARISON_SEASON_LIMIT,
  comparisonSeasonsChosen,
} from '../../Stores/Seasons/SeasonsSlice';

interface SeasonPickerProps {
  currentSeason: number;
  chosenSeasons: number[];
}

/** A chip that opens the multi-select of past years. */
export function SeasonPicker({ currentSeason, chosenSeasons }: SeasonPickerProps): ReactElement {
  const { t } = useTranslation(['seasons', 'common']);
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const isAtLimit = chosenSeasons.length >= COMPARISON_SEASON_LIMIT;
  const label = chosenSeasons.join(', ') || t('noYears');

  function toggleSeason(season: number): void {
    if (chosenSeasons.includes(season)) {
      dispatch(comparisonSeasonsChosen(chosenSeasons.filter(chosen => chosen !== season)));
    } else if (!isAtLimit) {
      dispatch(comparisonSeasonsChosen([...chosenSeasons, season]));
    }
  }

  return (
    <>
      <Chip
        role="button"
        label={label}
        accessibilityLabel={t('yearsButton', { years: label })}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        header={t('chooseYears')}
        footer={<Button label={t('common:actions.done')} onPress={() => setIsOpen(false)} />}
      >
        <AppText variant="secondary" color="textSecondary">
          {t('yearLimit', { limit: COMPARISON_SEASON_LIMIT })}
        </AppText>
        <ChipGroup>
          {listSeasons(currentSeason - 1).map(season => (
            <Chip
              key={season}
              role="checkbox"
              label={String(season)}
              isSelected={chosenSeasons.includes(season)}
              isMuted={isAtLimit && !chosenSeasons.includes(season)}
              onPress={() => toggleSeason(season)}
            />
          ))}
        </ChipGroup>
      </BottomSheet>
    </>
  );
}
