import type { FieldErrors } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';

import { Button, type ButtonAction } from '@/components/Button';
import { InnerScreen, type InnerScreenProps } from '@/components/InnerScreen';
import { getExercise } from '@/content/exercises';
import { useTranslation } from '@/i18n';
import { useAsyncAction } from '@/state/useAsyncAction';

import type { Workout, WorkoutDraft } from './draft';
import { ItemsSection } from './ItemsSection';
import { RestSection } from './RestSection';
import { useItemList, type ItemList } from './useItemList';
import type { WorkoutForm } from './useWorkoutForm';
import { WorkoutTotal } from './WorkoutTotal';
import { UndoBar } from '../UndoBar';

interface WorkoutEditorProps extends Pick<
  InnerScreenProps,
  'title' | 'onBack' | 'backKind' | 'trailing' | 'children'
> {
  form: WorkoutForm;
  submitButton: Pick<ButtonAction, 'label' | 'icon'>;
  /** A rejection is reported to the user, and the draft is kept. */
  onSubmit: (workout: Workout) => void | Promise<void>;
}

/** The screen of both the quick workout and the builder. `children` go above the exercises. */
export function WorkoutEditor({
  form,
  submitButton,
  onSubmit,
  children,
  ...screenProps
}: WorkoutEditorProps) {
  const scrollRef = useAnimatedRef<ScrollView>();
  const list = useItemList(form);
  const hasItems = list.items.length > 0;

  /** The form focuses the name and the rest itself, but knows no inputs inside the list. */
  function revealItemError(errors: FieldErrors<WorkoutDraft>) {
    if (errors.name || !errors.items) return;
    const invalidItem = list.items.find((_, index) => errors.items?.[index]);
    if (invalidItem) list.actions.focusInput(invalidItem.key);
    else scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const submission = useAsyncAction(() => form.handleSubmit(onSubmit, revealItemError)());

  return (
    <GestureHandlerRootView>
      <InnerScreen
        {...screenProps}
        scrollRef={scrollRef}
        footer={
          <>
            <RemovalUndoBar list={list} />
            {hasItems && <WorkoutTotal control={form.control} />}
            <Button
              {...submitButton}
              // The main action of an empty list is to add exercises.
              variant={hasItems ? 'primary' : 'secondary'}
              loading={submission.isPending}
              onPress={submission.run}
            />
          </>
        }
      >
        {children}
        <ItemsSection list={list} scrollRef={scrollRef} />
        {hasItems && <RestSection control={form.control} />}
      </InnerScreen>
    </GestureHandlerRootView>
  );
}

/** Offers to undo the latest removal, and then each earlier one. */
function RemovalUndoBar({ list: { lastRemoval, actions } }: { list: ItemList }) {
  const { t } = useTranslation();
  if (!lastRemoval) return null;
  const title = t(getExercise(lastRemoval.item.exerciseId).titleKey);
  return (
    <UndoBar
      message={t('builder.removed', { title })}
      onUndo={() => actions.undoRemoval(lastRemoval)}
      onDismiss={actions.clearRemovals}
    />
  );
}
