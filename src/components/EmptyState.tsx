import { View } from 'react-native';

import { createStyles, useTheme } from '@/theme';

import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconTile, type IconTileProps } from './IconTile';
import { Text } from './Text';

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

  return (
    <View style={styles.state} {...viewProps}>
      <IconTile icon={icon} variant={iconVariant} size={sizes.posterMedium} />
      <View style={styles.texts}>
        <Text variant="subhead" align="center" heading>
          {title}
        </Text>
        {message ? (
          <Text tone="quiet" align="center">
            {message}
          </Text>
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
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
