import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../Components/ConfirmSheet';
import { IconButton } from '../../Components/IconButton';
import { ListRow } from '../../Components/ListRow';
import { RowCard } from '../../Components/RowCard';
import { SectionTitle } from '../../Components/SectionTitle';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import { useFormatter } from '../../Helpers/Formatter';
import type { BloomRecordResponse } from '../../Models/Generated/api';
import { useDeleteBloomRecordMutation } from '../../Stores/Apiaries/BloomRecordsApi';
import { useWriteGuard } from '../../Stores/Toast/useWriteGuard';

export function RecordList({
  apiaryId,
  records,
}: {
  apiaryId: string;
  records: BloomRecordResponse[];
}): ReactElement {
  const { t } = useTranslation(['apiaries', 'common']);
  const { formatDate } = useFormatter();
  const checkWriteAccess = useWriteGuard();
  const [deleteRecord, { error, isLoading }] = useDeleteBloomRecordMutation();
  const [pendingRecord, setPendingRecord] = useState<BloomRecordResponse | null>(null);

  async function confirmDeletion(): Promise<void> {
    if (!pendingRecord) {
      return;
    }
    const result = await deleteRecord({ apiaryId, ...pendingRecord });
    if (!result.error) {
      setPendingRecord(null);
    }
  }

  return (
    <>
      {records.length > 0 && (
        <>
          <SectionTitle title={t('record.records')} />
          <RowCard>
            {records.map(record => (
              <ListRow
                key={record.season}
                leading="flower-outline"
                title={formatDate(record.date, 'dayMonthYear')}
                trailing={
                  <IconButton
                    icon="delete-outline"
                    color="textSecondary"
                    label={t('record.delete', { season: record.season })}
                    onPress={() => checkWriteAccess() && setPendingRecord(record)}
                  />
                }
              />
            ))}
          </RowCard>
        </>
      )}
      <ConfirmSheet
        isVisible={pendingRecord !== null}
        isDestructive
        isLoading={isLoading}
        title={t('record.deleteTitle')}
        message={t('record.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        errorMessage={error && getErrorMessage(error, 'apiaries')}
        onConfirm={confirmDeletion}
        onCancel={() => setPendingRecord(null)}
      />
    </>
  );
}
