import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../Components/EmptyState';
import { ErrorState } from '../../Components/ErrorState';
import { ListRow } from '../../Components/ListRow';
import { Notice } from '../../Components/Notice';
import { RowCard } from '../../Components/RowCard';
import { Screen } from '../../Components/Screen';
import { SkeletonList } from '../../Components/Skeleton';
import type { Imprint } from '../../Models/Generated/api';
import { useGetImprintQuery } from '../../Stores/Account/AccountApi';
import { DataNotice } from '../Shared/DataNotice';
import { useOpenUrl } from '../Shared/useOpenUrl';

export function ImprintScreen(): ReactElement {
  const { t } = useTranslation('account');
  const query = useGetImprintQuery();
  const placeholder = query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <SkeletonList rowCount={3} />
  );
  return (
    <Screen title={t('imprint.title')}>
      <DataNotice query={query} />
      {query.data ? <ImprintDetails {...query.data} /> : placeholder}
    </Screen>
  );
}

function ImprintDetails({ name, address, email }: Imprint): ReactElement {
  const { t } = useTranslation('account');
  const openUrl = useOpenUrl();
  if (!name && !address && !email) {
    return (
      <EmptyState
        icon="information-outline"
        title={t('imprint.missingTitle')}
        message={t('imprint.missingMessage')}
      />
    );
  }
  return (
    <>
      <RowCard>
        {!!name && (
          <ListRow leading="account-outline" title={name} subtitle={t('imprint.provider')} />
        )}
        {!!address && (
          <ListRow leading="map-marker-outline" title={address} subtitle={t('imprint.address')} />
        )}
        {!!email && (
          <ListRow
            leading="email-outline"
            title={email}
            subtitle={t('imprint.contact')}
            onPress={() => openUrl(`mailto:${email}`)}
          />
        )}
      </RowCard>
      <Notice tone="info" message={t('imprint.disclaimer')} />
    </>
  );
}
