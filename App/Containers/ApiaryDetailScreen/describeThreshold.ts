import type { Formatter } from '../../Helpers/Formatter';
import { i18n } from '../../Localization';
import type { PlantOutlook } from '../../Models/Generated/api';
import { keepDatesTogether } from '../Shared/keepDatesTogether';

/** "Richtwert 130 erreicht am 11. März". */
export function describeThreshold(
  { thresholdC, thresholdStatus, thresholdDate }: PlantOutlook,
  { formatDate }: Formatter,
): string {
  return i18n.t(`apiaries:threshold.${thresholdDate === null ? 'undated' : thresholdStatus}`, {
    threshold: thresholdC,
    date: thresholdDate && keepDatesTogether(formatDate(thresholdDate)),
  });
}
