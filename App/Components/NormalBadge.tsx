import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';

/** "3 Tage vor dem Mittel". Renders nothing without a comparison. */
export function NormalBadge({ daysAhead }: { daysAhead: number | null }): ReactElement | null {
  const { t } = useTranslation();
  if (daysAhead === null) {
    return null;
  }
  if (daysAhead === 0) {
    return <Badge tone="neutral" label={t('normal.onTime')} />;
  }
  return daysAhead > 0 ? (
    <Badge tone="success" label={t('normal.ahead', { count: daysAhead })} />
  ) : (
    <Badge tone="info" label={t('normal.behind', { count: -daysAhead })} />
  );
}
