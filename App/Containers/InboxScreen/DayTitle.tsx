import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../Components/SectionTitle';
import { addDaysToDate, getSeason, type IsoDate } from '../../Helpers/Dates';
import { useFormatter } from '../../Helpers/Formatter';

export function DayTitle({ date, today }: { date: IsoDate; today: IsoDate }): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatDate } = useFormatter();
  if (date === today) {
    return <SectionTitle title={t('inbox.today')} />;
  }
  if (date === addDaysToDate(today, -1)) {
    return <SectionTitle title={t('inbox.yesterday')} />;
  }
  const isCurrentSeason = getSeason(date) === getSeason(today);
  return <SectionTitle title={formatDate(date, isCurrentSeason ? 'dayMonth' : 'dayMonthYear')} />;
}
