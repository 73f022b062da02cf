import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { getExercise } from '@/content/exercises';
import { useTranslation } from '@/i18n';

import type { ItemList } from './useItemList';

interface ItemOptionsSheetProps {
  list: ItemList;
  itemKey: string;
  onClose: () => void;
}

/** Buttons in place of dragging and swiping. It stays open after a move, so moves can repeat. */
export function ItemOptionsSheet({ list, itemKey, onClose }: ItemOptionsSheetProps) {
  const { t } = useTranslation();
  const { items, actions } = list;
  const index = items.findIndex(({ key }) => key === itemKey);
  const item = items[index];
  const positionLabel = t('builder.position', { position: index + 1, total: items.length });
  useAnnouncement(item && positionLabel);
  if (!item) return null;

  return (
    <Sheet
      visible
      title={t(getExercise(item.exerciseId).titleKey)}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon="arrow-upward"
            label={t('builder.moveUp')}
            disabled={index === 0}
            onPress={() => actions.moveItem(itemKey, -1)}
          />
          <Button
            variant="secondary"
            icon="arrow-downward"
            label={t('builder.moveDown')}
            disabled={index === items.length - 1}
            onPress={() => actions.moveItem(itemKey, 1)}
          />
          <Button
            variant="dangerText"
            icon="delete-outline"
            label={t('builder.remove')}
            onPress={() => {
              onClose();
              actions.removeItem(itemKey);
            }}
          />
        </>
      }
    >
      <Text tone="quiet" aria-live="polite">
        {positionLabel}
      </Text>
    </Sheet>
  );
}
