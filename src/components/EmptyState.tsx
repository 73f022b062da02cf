import { View } from 'react-native';

import { createStyles, useIsVeryNarrow, useTheme } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { FittedText } from './FittedText';
import type { IconName } from './Icon';
import { IconTile, type IconTileProps } from './IconTile';

export interface EmptyStateProps {
  icon: IconName;
  iconVariant?: IconTileProps['variant'];
  title: string;
  message?: string;
  action?: ButtonAction;
  role?: 'alert';
  testID?: string;
}

export function EmptyState({
  icon,
  iconVariant,
  title,
  message,
  action,
  ...viewProps
}: EmptyStateProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const isVeryNarrow = useIsVeryNarrow();

  return (
    <View style={[styles.state, !isVeryNarrow && styles.inset]} {...viewProps}>
      <IconTile icon={icon} variant={iconVariant} size={sizes.posterMedium} />
      <View style={styles.texts}>
        <FittedText variant="subhead" align="center" heading>
          {title}
        </FittedText>
        {message ? (
          <FittedText tone="quiet" align="center">
            {message}
          </FittedText>
        ) : null}
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  inset: { paddingHorizontal: spacing.lg },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
