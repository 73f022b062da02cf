import { useTranslation } from '@/i18n';

import { Button } from './Button';
import { FittedText } from './FittedText';
import { Sheet, type SheetProps } from './Sheet';

export interface ConfirmSheetProps extends Omit<SheetProps, 'onClose' | 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading,
  onConfirm,
  onCancel,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        loading={loading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );

  return (
    <Sheet onClose={onCancel} footer={footer} {...sheetProps}>
      <FittedText tone="quiet">{message}</FittedText>
      {children}
    </Sheet>
  );
}
