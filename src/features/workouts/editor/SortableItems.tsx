import { useState } from 'react';
import { View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useSettings } from '@/state/settings';
import { createStyles, useTheme } from '@/theme';

import { ItemOptionsSheet } from './ItemOptionsSheet';
import { ItemRow } from './ItemRow';
import { useBatchedItems } from './useBatchedItems';
import type { ItemList } from './useItemList';

export interface SortableItemsProps {
  list: ItemList;
  /** Scrolled when a row is dragged to its edge. */
  scrollRef: AnimatedRef<ScrollView>;
}

export function SortableItems({ list, scrollRef }: SortableItemsProps) {
  const styles = useStyles();
  const { motion, opacity } = useTheme();
  const hapticsOn = useSettings((settings) => settings.hapticsOn);
  const [optionsItemKey, setOptionsItemKey] = useState<string | null>(null);
  const { items, errors, actions } = list;
  const mountedItems = useBatchedItems(items);

  return (
    <View style={styles.list}>
      <Sortable.Grid
        data={mountedItems}
        // A batch that arrived during a drag would reset its order.
        sortEnabled={mountedItems.length === items.length}
        customHandle
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        overDrag="vertical"
        activeItemScale={1}
        inactiveItemOpacity={opacity.pressedContent}
        activationAnimationDuration={motion.fast}
        dropAnimationDuration={motion.fast}
        hapticsEnabled={hapticsOn}
        scrollableRef={scrollRef}
        onDragEnd={({ key, fromIndex, toIndex }) => actions.moveItem(key, toIndex - fromIndex)}
        renderItem={({ item, index }) => (
          <ItemRow
            itemKey={item.key}
            exerciseId={item.exerciseId}
            seconds={item.seconds}
            invalid={errors?.[index] !== undefined}
            actions={actions}
            onOpenOptions={setOptionsItemKey}
          />
        )}
      />
      {optionsItemKey !== null && (
        <ItemOptionsSheet
          list={list}
          itemKey={optionsItemKey}
          onClose={() => setOptionsItemKey(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Rows span the gutters, so that a swipe reaches the edge of the screen.
  list: { marginHorizontal: -spacing.lg },
}));
