import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createStyles, useReducedMotion, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { getColumnStyle } from './Screen';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useVariantColors, type ColorVariant } from './useVariantColors';

const VISIBLE_DURATION_MS = 5000;

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  info: ({ isVisible, text1 }) =>
    isVisible && <ToastCard icon="info" variant="primary" message={text1} />,
  success: ({ isVisible, text1 }) =>
    isVisible && <ToastCard icon="check-circle" variant="primary" message={text1} />,
  error: ({ isVisible, text1 }) =>
    isVisible && <ToastCard icon="error" variant="danger" message={text1} />,
};

/** Mount once, last in the root view. Show a toast with `Toast.show({ type, text1 })`. */
export function ToastHost() {
  const { motion, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : motion.normal;

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      visibilityTime={VISIBLE_DURATION_MS}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

interface ToastCardProps {
  icon: IconName;
  variant: ColorVariant;
  message?: string;
}

function ToastCard({ icon, variant, message }: ToastCardProps) {
  const styles = useStyles();
  const { backgroundColor, tone } = useVariantColors(variant);
  useAnnouncement(message);

  return (
    <View style={styles.column}>
      <View accessible role="alert" style={[styles.card, { backgroundColor }]}>
        <Icon name={icon} tone={tone} />
        <Text variant="label" tone={tone}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  // A toast covers the screen's bar, so touches pass through it to the back button.
  column: { ...getColumnStyle(theme), pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: theme.spacing.sm,
    maxWidth: '100%',
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.xl,
    // Separates the toast from a hero card of the same colour.
    borderWidth: theme.sizes.border,
    borderColor: theme.colors.screen,
  },
}));
