import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTranslation } from '@/i18n';
import { createStyles, useFontScale, useTheme } from '@/theme';

interface UndoBarProps {
  message: string;
  onUndo: () => void;
  onDismiss: () => void;
}

/** A snackbar for a screen's footer. It has no timeout, so that a screen reader can reach Undo. */
export function UndoBar({ message, onUndo, onDismiss }: UndoBarProps) {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const minMessageWidth = useTheme().sizes.minLabelWidth * useFontScale();
  useAnnouncement(message);
  return (
    <Card variant="tint" style={styles.bar}>
      <Text
        variant="bodySmall"
        role="alert"
        style={[styles.message, { flexBasis: minMessageWidth }]}
      >
        {message}
      </Text>
      <View style={styles.actions}>
        <Button
          compact
          variant="text"
          label={t('common.undo')}
          onPress={onUndo}
          style={styles.undoButton}
        />
        <IconButton
          icon="close"
          variant="plain"
          label={format.labels(t('kit.close'), message)}
          onPress={onDismiss}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xxs,
    paddingStart: spacing.lg,
    borderRadius: radii.lg,
  },
  message: { flexGrow: 1, flexShrink: 0, paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center' },
  undoButton: { paddingHorizontal: spacing.sm },
}));
