import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../Components/Screen';
import type { ScreenProps } from '../Root/Routes';
import { AlertRules } from '../Shared/AlertRules/AlertRules';

export function ApiaryAlertsScreen({ route }: ScreenProps<'ApiaryAlerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  return (
    <Screen title={t('title')} isScrollable={false}>
      <AlertRules apiaryId={route.params.apiaryId} />
    </Screen>
  );
}
