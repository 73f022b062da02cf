import { useMemo, useRef } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { createDraftItem, moveDraftItem, type DraftItem } from './draft';
import type { WorkoutForm } from './useWorkoutForm';

export type ItemList = ReturnType<typeof useItemList>;
export type ItemActions = ItemList['actions'];

/**
 * The list is one form field, addressed by item key. With `useFieldArray`, rows would register
 * by index, and the sortable grid gives a row its new index one render after the data changes.
 */
export function useItemList({ control, getValues, getFieldState, trigger }: WorkoutForm) {
  const { field, formState } = useController({ control, name: 'items' });
  const { value: items, onChange } = field;
  const inputsByKey = useRef(new Map<string, TextInput>());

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
        updateItems((current) => current.filter((item) => item.key !== key));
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

  return { items, errors: formState.errors.items, actions };
}
