import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { Chip } from '../../Components/Chip';
import { ChipGroup } from '../../Components/ChipGroup';
import { ListRow } from '../../Components/ListRow';
import { Notice } from '../../Components/Notice';
import { OptionSheet } from '../../Components/OptionSheet';
import {
  CHART_RANGES,
  type ChartRange,
  getChartEndIndex,
} from '../../Components/SeasonChart/ChartRanges';
import { useFormatter } from '../../Helpers/Formatter';
import { createSeasonCsvFile } from '../../Helpers/SeasonCsvFile';
import type { ApiaryResponse } from '../../Models/Generated/api';
import { useFileSharing } from '../../Stores/Toast/useFileSharing';
import { SeasonCard } from './SeasonCard';
import { sortApiaries } from './sortApiaries';
import { useSeasonComparison } from './useSeasonComparison';

const CHART_HEIGHT = 260;

interface YearComparisonProps {
  apiaries: ApiaryResponse[];
  initialApiary: ApiaryResponse;
}

export function YearComparison({ apiaries, initialApiary }: YearComparisonProps): ReactElement {
  const { t } = useTranslation('seasons');
  const { language } = useFormatter();
  const shareFile = useFileSharing();
  const [apiaryId, setApiaryId] = useState(initialApiary.id);
  const [isChoosingApiary, setIsChoosingApiary] = useState(false);
  const [range, setRange] = useState<ChartRange>('current');
  const apiary = apiaries.find(({ id }) => id === apiaryId) ?? initialApiary;
  const query = useSeasonComparison(apiary);

  return (
    <>
      <Card isList>
        <ListRow
          leading="beehive-outline"
          title={apiary.name}
          subtitle={t('chooseApiary')}
          onPress={() => setIsChoosingApiary(true)}
        />
      </Card>
      <SeasonCard
        query={query}
        endIndex={getChartEndIndex(range, apiary.today)}
        chartHeight={CHART_HEIGHT}
      >
        <ChipGroup>
          {CHART_RANGES.map(name => (
            <Chip
              key={name}
              role="radio"
              label={t(`ranges.${name}`)}
              isSelected={name === range}
              onPress={() => setRange(name)}
            />
          ))}
        </ChipGroup>
      </SeasonCard>
      <Notice message={t('explanation')} />
      <Button
        variant="secondary"
        icon="table-arrow-right"
        label={t('shareCsv')}
        isDisabled={query.isLoading || query.isIncomplete}
        onPress={() => shareFile(createSeasonCsvFile(apiary.name, query.comparison, language))}
      />
      <OptionSheet
        isVisible={isChoosingApiary}
        title={t('chooseApiary')}
        options={sortApiaries(apiaries).map(({ id, name }) => ({ value: id, label: name }))}
        selectedValue={apiary.id}
        onSelect={setApiaryId}
        onClose={() => setIsChoosingApiary(false)}
      />
    </>
  );
}
