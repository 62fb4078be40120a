import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { Notice } from '../../Components/Notice';
import { PlantChipRow } from '../../Components/PlantChipRow';
import { PlantIllustration } from '../../Components/PlantIllustration';
import { createCalendarFile } from '../../Helpers/CalendarFile';
import type { IsoDate } from '../../Helpers/Dates';
import { useFormatter } from '../../Helpers/Formatter';
import type { ApiaryResponse, PlantId } from '../../Models/Generated/api';
import { getPlantName } from '../../Models/Plants';
import { useFileSharing } from '../../Stores/Toast/useFileSharing';
import { useStyles } from './ApiariesScreenStyle';
import { createTimeline } from './Timeline';
import { TimelineAxis, TimelineRow } from './TimelineRow';

interface MigrationPlannerProps {
  apiaries: ApiaryResponse[];
  initialPlantId: PlantId;
  today: IsoDate;
  onOpenApiary: (apiaryId: string) => void;
}

export function MigrationPlanner({
  apiaries,
  initialPlantId,
  today,
  onOpenApiary,
}: MigrationPlannerProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const formatter = useFormatter();
  const shareFile = useFileSharing();
  const [plantId, setPlantId] = useState(initialPlantId);
  const timeline = createTimeline(apiaries, plantId, today);
  const hasWindows = timeline.ticks.length > 0;

  return (
    <>
      <PlantChipRow selectedPlantId={plantId} onSelect={setPlantId} />
      <Card>
        <View style={styles.plannerHeader}>
          <PlantIllustration plantId={plantId} size={44} />
          <View style={styles.rowTexts}>
            <AppText role="heading" variant="heading">
              {t('plantTitle', { plant: getPlantName(plantId, formatter.language) })}
            </AppText>
            {timeline.spreadDays > 0 && (
              <AppText variant="secondary" color="textSecondary">
                {t('spread', { count: timeline.spreadDays })}
              </AppText>
            )}
          </View>
        </View>
        {hasWindows && <TimelineAxis timeline={timeline} today={today} />}
        {timeline.blooms.map(bloom => (
          <TimelineRow
            key={bloom.apiary.id}
            bloom={bloom}
            timeline={timeline}
            today={today}
            onPress={() => onOpenApiary(bloom.apiary.id)}
          />
        ))}
      </Card>
      <Notice
        message={
          apiaries.length > 1 ? t('explanation') : `${t('explanation')} ${t('singleApiary')}`
        }
      />
      <Button
        variant="secondary"
        icon="calendar-export"
        label={t('share')}
        isDisabled={!hasWindows}
        onPress={() => shareFile(createCalendarFile(timeline.blooms, formatter))}
      />
    </>
  );
}
