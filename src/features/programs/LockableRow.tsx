import { useWindowDimensions, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { ProBadge } from '@/components/ProBadge';
import { Row, type RowProps } from '@/components/Row';
import { useTranslation } from '@/i18n';
import { useFontScale, useTheme } from '@/theme';

/** In points at 100% text. A narrower window shows the lock alone, to leave room for the title. */
const BADGE_MIN_WIDTH = 360;

/** A row that ends in a chevron, or in the Pro lock. */
export function LockableRow({ isLocked, ...rowProps }: RowProps & { isLocked: boolean }) {
  return <Row trailing={isLocked && <ProLock />} chevron={!isLocked} {...rowProps} />;
}

function ProLock() {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  if (width / fontScale >= BADGE_MIN_WIDTH) return <ProBadge />;
  return (
    <View role="img" aria-label={t('kit.pro')}>
      <IconTile icon="lock" variant="secondary" size={sizes.chip} />
    </View>
  );
}
