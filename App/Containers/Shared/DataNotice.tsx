import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../Components/Notice';
import { getLocalDate, type IsoDate } from '../../Helpers/Dates';
import { useFormatter } from '../../Helpers/Formatter';
import { selectIsOffline } from '../../Stores/Connection/ConnectionSlice';
import { useAppSelector } from '../../Stores/Hooks';
import { keepDatesTogether } from './keepDatesTogether';

interface DataNoticeProps {
  /** The result of the query hook whose data is shown. */
  query: { fulfilledTimeStamp?: number; isError: boolean; refetch: () => unknown };
  /** The last measured day, when the weather data is out of date. */
  staleDate?: IsoDate | null;
}

/** Says that the content below is cached or stale. Renders nothing while it is current. */
export function DataNotice({ query, staleDate }: DataNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatTimestamp } = useFormatter();
  const isOffline = useAppSelector(selectIsOffline);

  if (query.fulfilledTimeStamp === undefined) {
    return null;
  }
  const timestamp = formatTimestamp(query.fulfilledTimeStamp);
  if (isOffline) {
    return <Notice icon="cloud-off-outline" message={t('notices.offlineSince', { timestamp })} />;
  }
  if (query.isError) {
    return (
      <Notice
        icon="cloud-alert-outline"
        message={t('notices.refreshFailed', {
          date: keepDatesTogether(formatDate(staleDate ?? getLocalDate(query.fulfilledTimeStamp))),
        })}
        action={{ label: t('actions.retry'), onPress: query.refetch }}
      />
    );
  }
  return staleDate ? (
    <Notice
      icon="clock-alert-outline"
      message={t('notices.stale', { date: keepDatesTogether(formatDate(staleDate)) })}
    />
  ) : null;
}
