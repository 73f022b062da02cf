import { View } from 'react-native';

import { createStyles, SurfaceContext, useIsVeryNarrow, useTheme } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { FittedText } from './FittedText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const VARIANTS = {
  info: { icon: 'info', tone: 'primary', background: 'tint', surface: 'tint' },
  warning: { icon: 'warning', tone: 'warning', background: 'warningTint', surface: 'warning' },
  error: { icon: 'error', tone: 'error', background: 'errorTint', surface: 'error' },
} as const;

export interface NoticeProps {
  variant?: keyof typeof VARIANTS;
  title?: string;
  message: string;
  icon?: IconName;
  action?: ButtonAction;
  testID?: string;
}

export function Notice({ variant = 'info', title, message, icon, action, testID }: NoticeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon: defaultIcon, tone, background, surface } = VARIANTS[variant];
  const isStacked = useIsVeryNarrow();
  const isError = variant === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <SurfaceContext value={surface}>
      <View
        testID={testID}
        style={[styles.notice, !isStacked && styles.row, { backgroundColor: colors[background] }]}
      >
        <Icon name={icon ?? defaultIcon} tone={tone} />
        <View style={styles.body}>
          <View accessible role={isError ? 'alert' : undefined} style={styles.texts}>
            {title ? <FittedText variant="bodyStrong">{title}</FittedText> : null}
            <FittedText variant="bodySmall">{message}</FittedText>
          </View>
          {action && <Button variant="secondary" compact style={styles.action} {...action} />}
        </View>
      </View>
    </SurfaceContext>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  notice: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.xl },
  row: { flexDirection: 'row' },
  body: { flexGrow: 1, flexShrink: 1, gap: spacing.md },
  texts: { gap: spacing.xs, paddingTop: spacing.xxs },
  action: { alignSelf: 'flex-start' },
}));
