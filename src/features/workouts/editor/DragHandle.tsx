import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/Icon';
import { getKeyboardProps } from '@/components/webProps';
import { useTranslation } from '@/i18n';
import { createStyles } from '@/theme';

const ACTION_NAMES = ['moveUp', 'moveDown', 'remove'] as const;

interface DragHandleProps {
  title: string;
  onMoveBy: (offset: number) => void;
  onRemove: () => void;
  /** Called for Enter, the space bar and a screen reader's double tap. */
  onActivate: () => void;
}

/** Also moves and removes its row by screen-reader actions, the arrow keys and Delete. */
export function DragHandle({ title, onMoveBy, onRemove, onActivate }: DragHandleProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const moveUp = () => onMoveBy(-1);
  const moveDown = () => onMoveBy(1);
  const actionHandlers: Record<string, () => void> = {
    moveUp,
    moveDown,
    remove: onRemove,
    activate: onActivate,
  };

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        tabIndex={0}
        aria-label={t('builder.reorder', { title })}
        accessibilityActions={[
          { name: 'activate' },
          ...ACTION_NAMES.map((name) => ({ name, label: t(`builder.${name}`) })),
        ]}
        onAccessibilityAction={({ nativeEvent }) => actionHandlers[nativeEvent.actionName]?.()}
        {...getKeyboardProps({
          ArrowUp: moveUp,
          ArrowDown: moveDown,
          Delete: onRemove,
          Enter: onActivate,
          ' ': onActivate,
        })}
        style={styles.handle}
      >
        <Icon name="drag-indicator" tone="quiet" />
      </View>
    </Sortable.Handle>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.md,
    outlineColor: colors.primary,
    outlineOffset: -sizes.border,
  },
}));
