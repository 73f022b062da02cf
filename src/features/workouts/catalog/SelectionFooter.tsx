import { useState } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n';
import { createStyles } from '@/theme';

import { UndoBar } from '../UndoBar';

interface SelectionFooterProps<Item> {
  selection: Item[];
  /** Shown while `selection` is not empty. */
  action: ButtonAction;
  onChange: (selection: Item[]) => void;
}

/** Acts on a selection or clears it. Clearing can be undone until the next selection. */
export function SelectionFooter<Item>({ selection, action, onChange }: SelectionFooterProps<Item>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [clearedSelection, setClearedSelection] = useState<Item[] | null>(null);
  const hasSelection = selection.length > 0;
  if (hasSelection && clearedSelection) setClearedSelection(null);

  function clearSelection() {
    onChange([]);
    setClearedSelection(selection);
  }

  if (hasSelection) {
    return (
      <View style={styles.actions}>
        <IconButton icon="close" label={t('catalog.clearSelection')} onPress={clearSelection} />
        <Button {...action} style={styles.mainAction} />
      </View>
    );
  }
  if (clearedSelection) {
    return (
      <UndoBar
        message={t('catalog.selectionCleared')}
        onUndo={() => onChange(clearedSelection)}
        onDismiss={() => setClearedSelection(null)}
      />
    );
  }
  return (
    <Text variant="bodySmall" tone="quiet" align="center">
      {t('catalog.hint')}
    </Text>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainAction: { flex: 1, paddingHorizontal: spacing.xs },
}));
