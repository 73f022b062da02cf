import { useTranslation } from '@/i18n';

import { Badge, type BadgeProps } from './Badge';

export function ProBadge(props: Omit<BadgeProps, 'label' | 'icon'>) {
  const { t } = useTranslation();
  return <Badge icon="lock" label={t('kit.pro')} {...props} />;
}
