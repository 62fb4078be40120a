import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../Components/EmptyState';
import { ErrorState } from '../../Components/ErrorState';
import { Screen } from '../../Components/Screen';
import { SkeletonList } from '../../Components/Skeleton';
import type { ApiaryResponse } from '../../Models/Generated/api';
import { useGetApiariesQuery } from '../../Stores/Apiaries/ApiariesApi';
import { DataNotice } from './DataNotice';

export interface LoadedApiary {
  apiary: ApiaryResponse;
  apiaries: ApiaryResponse[];
  /** The offline or stale notice, which renders nothing while the data is current. */
  notice: ReactElement;
}

interface ApiaryLoaderProps {
  apiaryId: string;
  /** The header of the loading, error and missing states. */
  title: string;
  children: (loaded: LoadedApiary) => ReactElement;
}

/** Renders the screen of one apiary from the cached list, or the state that replaces it. */
export function ApiaryLoader({ apiaryId, title, children }: ApiaryLoaderProps): ReactElement {
  const { t } = useTranslation(['apiaries', 'common']);
  const navigation = useNavigation();
  const query = useGetApiariesQuery();
  const apiary = query.data?.find(({ id }) => id === apiaryId);

  if (query.data && apiary) {
    const notice = (
      <DataNotice query={query} staleDate={apiary.isStale ? apiary.observedThrough : null} />
    );
    return children({ apiary, apiaries: query.data, notice });
  }
  return (
    <Screen title={title}>
      {query.isFetching && <SkeletonList />}
      {!query.isFetching && query.isError && (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
      {!query.isFetching && !query.isError && (
        <EmptyState
          icon="beehive-off-outline"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
