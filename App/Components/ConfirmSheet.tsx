import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      {!!errorMessage && <Notice tone="danger" icon="alert-outline" message={errorMessage} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
  return (
    <BottomSheet isVisible={isVisible} onClose={onCancel} header={title} footer={footer}>
      <AppText color="textSecondary">{message}</AppText>
    </BottomSheet>
  );
}
