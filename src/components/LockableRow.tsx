import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useIsNarrow, useTheme } from '@/theme';

import { IconTile } from './IconTile';
import { ProBadge } from './ProBadge';
import { Row, type RowProps } from './Row';

/** A row that ends in a chevron, or in the Pro lock. */
export function LockableRow({ isLocked, ...rowProps }: RowProps & { isLocked: boolean }) {
  return <Row trailing={isLocked && <ProLock />} chevron={!isLocked} {...rowProps} />;
}

/** A narrow window shows the lock alone, to leave room for the title. */
function ProLock() {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  if (!useIsNarrow()) return <ProBadge />;
  return (
    <View role="img" aria-label={t('kit.pro')}>
      <IconTile icon="lock" variant="secondary" size={sizes.chip} />
    </View>
  );
}
