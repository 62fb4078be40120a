import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../Components/Screen';
import { AlertRules } from '../Shared/AlertRules/AlertRules';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  return (
    <Screen title={t('title')} isTabRoot isScrollable={false}>
      <AlertRules />
    </Screen>
  );
}
