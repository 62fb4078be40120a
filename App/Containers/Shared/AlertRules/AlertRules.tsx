import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../../Components/EmptyState';
import { ErrorState } from '../../../Components/ErrorState';
import { screenContentStyle } from '../../../Components/Screen';
import { SkeletonList } from '../../../Components/Skeleton';
import { useGetAlertRulesQuery } from '../../../Stores/Alerts/AlertRulesApi';
import { useGetApiariesQuery } from '../../../Stores/Apiaries/ApiariesApi';
import { useWriteGuard } from '../../../Stores/Toast/useWriteGuard';
import { DataNotice } from '../DataNotice';
import { sortApiaries } from '../sortApiaries';
import { RuleList } from './RuleList';

/** The alert rules of the apiary `apiaryId`, or of all apiaries, in every state of their data. */
export function AlertRules({ apiaryId }: { apiaryId?: string }): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const checkWriteAccess = useWriteGuard();
  const apiariesQuery = useGetApiariesQuery();
  const rulesQuery = useGetAlertRulesQuery();
  const apiaries = apiariesQuery.data?.filter(({ id }) => !apiaryId || id === apiaryId);

  if (apiaries?.length && rulesQuery.data?.length) {
    const dataNotice = <DataNotice query={rulesQuery} />;
    return (
      <RuleList
        apiaries={sortApiaries(apiaries)}
        savedRules={rulesQuery.data}
        dataNotice={dataNotice}
      />
    );
  }

  function refetchQueries(): void {
    apiariesQuery.refetch();
    rulesQuery.refetch();
  }

  const error = [apiariesQuery, rulesQuery].find(query => query.isError)?.error;
  return (
    <ScrollView contentContainerStyle={screenContentStyle}>
      {apiaries?.length === 0 ? (
        <EmptyState
          icon="bell-outline"
          title={t('empty.title')}
          message={t(apiaryId ? 'errors.not_found' : 'empty.message')}
          action={{
            label: t('empty.action'),
            icon: 'plus',
            onPress: () => checkWriteAccess() && navigation.navigate('ApiaryEdit'),
          }}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={refetchQueries} />
      ) : (
        <SkeletonList rowCount={5} />
      )}
    </ScrollView>
  );
}
