import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../Components/ListRow';
import { shareAccountExport } from '../../Stores/Account/AccountThunks';
import { useAppDispatch } from '../../Stores/Hooks';
import { useColors } from '../../Theme';

export function ExportRow(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const colors = useColors();
  const [isExporting, setIsExporting] = useState(false);

  async function exportData(): Promise<void> {
    if (!isExporting) {
      setIsExporting(true);
      await dispatch(shareAccountExport());
      setIsExporting(false);
    }
  }

  return (
    <ListRow
      leading={
        isExporting ? <ActivityIndicator size={24} color={colors.accentText} /> : 'tray-arrow-down'
      }
      title={t('settings.export')}
      subtitle={t('settings.exportNote')}
      onPress={exportData}
    />
  );
}
