import type { Formatter } from '../../Helpers/Formatter';
import { i18n } from '../../Localization';
import type { PlantOutlook } from '../../Models/Generated/api';

/** "Richtwert 130 erreicht am 11. März". */
export function describeThreshold(
  { thresholdC, thresholdStatus, thresholdDate }: PlantOutlook,
  { formatDate }: Formatter,
): string {
  return i18n.t(`apiaries:threshold.${thresholdDate === null ? 'undated' : thresholdStatus}`, {
    threshold: thresholdC,
    date: thresholdDate && formatDate(thresholdDate),
  });
}
