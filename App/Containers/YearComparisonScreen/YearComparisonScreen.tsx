import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../Components/Screen';
import type { ScreenProps } from '../Root/Routes';
import { ApiaryLoader } from '../Shared/ApiaryLoader';
import { YearComparison } from '../Shared/YearComparison';

export function YearComparisonScreen({ route }: ScreenProps<'YearComparison'>): ReactElement {
  const { t } = useTranslation('seasons');
  return (
    <ApiaryLoader apiaryId={route.params.apiaryId} title={t('title')}>
      {({ apiary, apiaries, notice }) => (
        <Screen title={t('title')}>
          {notice}
          <YearComparison apiaries={apiaries} initialApiary={apiary} />
        </Screen>
      )}
    </ApiaryLoader>
  );
}
