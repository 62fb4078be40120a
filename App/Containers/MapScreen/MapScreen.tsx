import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../Components/ErrorState';
import { Screen } from '../../Components/Screen';
import { useRefreshGridOutlookQuery } from '../../Stores/Grid/GridApi';
import { selectGridCheckedAt, selectGridOutlook } from '../../Stores/Grid/GridSlice';
import { useAppSelector } from '../../Stores/Hooks';
import { DataNotice } from '../Shared/DataNotice';
import { findCommonObservedDate } from './DayTexts';
import { MapContent } from './MapContent';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const outlook = useAppSelector(selectGridOutlook);
  const checkedAt = useAppSelector(selectGridCheckedAt);
  const { error, isError, refetch } = useRefreshGridOutlookQuery();
  const hasFailed = outlook === null && isError;

  const notice = outlook && checkedAt !== null && (
    <DataNotice
      query={{ fulfilledTimeStamp: checkedAt, isError, refetch }}
      staleDate={outlook.isStale || isError ? findCommonObservedDate(outlook) : null}
    />
  );
  return (
    <Screen title={t('appName')} isTabRoot isScrollable={hasFailed}>
      {hasFailed ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <MapContent outlook={outlook} checkedAt={checkedAt} notice={notice} />
      )}
    </Screen>
  );
}
