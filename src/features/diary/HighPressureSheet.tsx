import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n';

export function HighPressureSheet({ visible, onClose }: Pick<SheetProps, 'visible' | 'onClose'>) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('diary.highPressureTitle')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text>{t('diary.highPressureBody')}</Text>
      <Notice variant="warning" message={t('diary.highPressureEmergency')} />
    </Sheet>
  );
}
