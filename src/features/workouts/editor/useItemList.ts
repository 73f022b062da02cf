import { useMemo, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { createDraftItem, insertDraftItem, moveDraftItem, type DraftItem } from './draft';
import type { WorkoutForm } from './useWorkoutForm';

export type ItemList = ReturnType<typeof useItemList>;
export type ItemActions = ItemList['actions'];

interface Removal {
  item: DraftItem;
  index: number;
}

/**
 * The list is one form field, addressed by item key. With `useFieldArray`, rows would register
 * by index, and the sortable grid gives a row its new index one render after the data changes.
 */
export function useItemList({ control, getValues, getFieldState, trigger }: WorkoutForm) {
  const { field, formState } = useController({ control, name: 'items' });
  const { value: items, onChange } = field;
  const inputsByKey = useRef(new Map<string, TextInput>());
  const [removals, setRemovals] = useState<Removal[]>([]);

  const actions = useMemo(() => {
    const validateItems = () => void trigger('items');

    function updateItems(getNextItems: (currentItems: DraftItem[]) => DraftItem[]) {
      onChange(getNextItems(getValues('items')));
      if (getFieldState('items').invalid) validateItems();
    }

    return {
      validateItems,
      addExercises(exerciseIds: readonly string[]) {
        updateItems((current) => [...current, ...exerciseIds.map((id) => createDraftItem(id))]);
      },
      moveItem(key: string, offset: number) {
        updateItems((current) => moveDraftItem(current, key, offset));
      },
      removeItem(key: string) {
        const index = getValues('items').findIndex((item) => item.key === key);
        const removedItem = getValues('items')[index];
        if (!removedItem) return;
        updateItems((current) => current.filter((item) => item.key !== key));
        setRemovals((current) => [...current, { item: removedItem, index }]);
      },
      undoRemoval({ item, index }: Removal) {
        updateItems((current) => insertDraftItem(current, item, index));
        setRemovals((current) => current.filter((removal) => removal.item.key !== item.key));
      },
      clearRemovals() {
        setRemovals([]);
      },
      setSeconds(key: string, seconds: string) {
        updateItems((current) =>
          current.map((item) => (item.key === key ? { ...item, seconds } : item)),
        );
      },
      registerInput(key: string, input: TextInput | null) {
        if (input) inputsByKey.current.set(key, input);
        else inputsByKey.current.delete(key);
      },
      focusInput(key: string) {
        inputsByKey.current.get(key)?.focus();
      },
    };
  }, [onChange, getValues, getFieldState, trigger]);

  return { items, errors: formState.errors.items, lastRemoval: removals.at(-1), actions };
}
