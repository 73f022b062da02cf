import { useState } from 'react';

import { Badge } from '@/components/Badge';
import { Button, type ButtonAction } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FieldError } from '@/components/FieldError';
import { SectionTitle } from '@/components/SectionTitle';
import { ROUTINE_LIMITS } from '@/domain/routine';
import { useTranslation, type Translate } from '@/i18n';

import { AddExercisesModal } from './AddExercisesModal';
import { SortableItems, type SortableItemsProps } from './SortableItems';
import type { ItemList } from './useItemList';

/** Too many items are reported at once; an empty list only after validation. */
function getCountError({ items, errors }: ItemList, t: Translate): string | undefined {
  const { min, max } = ROUTINE_LIMITS.itemCount;
  if (items.length > max) return t('builder.errors.tooManyItems', { max });
  return errors && items.length < min ? t('builder.errors.tooFewItems') : undefined;
}

export function ItemsSection({ list, scrollRef }: SortableItemsProps) {
  const { t, format } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const itemCount = list.items.length;
  const addAction: ButtonAction = {
    label: t('builder.addExercises'),
    icon: 'add',
    onPress: () => setIsPickerOpen(true),
  };

  return (
    <>
      {itemCount > 0 && (
        <SectionTitle
          title={t('catalog.title')}
          trailing={<Badge label={format.number(itemCount)} />}
        />
      )}
      <FieldError message={getCountError(list, t)} />
      {itemCount > 0 ? (
        <>
          <SortableItems list={list} scrollRef={scrollRef} />
          <Button variant="secondary" {...addAction} />
        </>
      ) : (
        <EmptyState
          icon="playlist-add"
          title={t('builder.emptyTitle')}
          message={t('builder.emptyBody')}
          action={addAction}
        />
      )}
      <AddExercisesModal
        visible={isPickerOpen}
        onAdd={list.actions.addExercises}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
