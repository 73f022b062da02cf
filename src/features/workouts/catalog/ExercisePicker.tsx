import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';

import type { ButtonAction } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { InnerScreen, type InnerScreenProps } from '@/components/InnerScreen';
import { SearchField } from '@/components/SearchField';
import { useAnnouncement } from '@/components/useAnnouncement';
import { EXERCISES } from '@/content/exercises';
import type { Category } from '@/domain/exercise';
import { useTranslation } from '@/i18n';

import { CategoryChips } from './CategoryChips';
import { ExerciseRow } from './ExerciseRow';
import { getSearchText } from './exerciseText';
import { createSearch } from './search';

const MAX_QUERY_LENGTH = 80;
/** In screen heights. The default of 21 would keep the whole catalog mounted. */
const LIST_WINDOW_SIZE = 5;

interface ExercisePickerProps extends Pick<
  InnerScreenProps,
  'title' | 'onBack' | 'backKind' | 'role' | 'footer'
> {
  autoFocusSearch?: boolean;
  selectedIds: readonly string[];
  onToggle: (exerciseId: string) => void;
  onOpenDetails: (exerciseId: string) => void;
}

/** The searchable catalog. The caller owns the selection, so no filter can change it. */
export function ExercisePicker({
  autoFocusSearch,
  selectedIds,
  onToggle,
  onOpenDetails,
  ...screenProps
}: ExercisePickerProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList>(null);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const searchExercises = useMemo(
    () => createSearch(EXERCISES, (exercise) => getSearchText(exercise, t)),
    [t],
  );
  const matches = useMemo(() => searchExercises(query), [searchExercises, query]);
  const exercises = matches.filter((exercise) => !category || exercise.category === category);
  const noResultsAction =
    matches.length > 0
      ? { label: t('catalog.searchAllCategories'), onPress: () => setCategory(null) }
      : { label: t('kit.clearSearch'), onPress: () => setQuery('') };

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, category]);

  return (
    <InnerScreen
      {...screenProps}
      header={
        <>
          <SearchField
            label={t('catalog.search', { count: EXERCISES.length })}
            autoFocus={autoFocusSearch}
            value={query}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={setQuery}
          />
          <CategoryChips value={category} onChange={setCategory} />
        </>
      }
      renderList={(listProps) => (
        <FlatList
          {...listProps}
          ref={listRef}
          data={exercises}
          extraData={selectedIds}
          windowSize={LIST_WINDOW_SIZE}
          renderItem={({ item }) => (
            <ExerciseRow
              exercise={item}
              selected={selectedIds.includes(item.id)}
              onToggle={onToggle}
              onOpenDetails={onOpenDetails}
            />
          )}
          ListEmptyComponent={<NoResults action={noResultsAction} />}
        />
      )}
    />
  );
}

function NoResults({ action }: { action: ButtonAction }) {
  const { t } = useTranslation();
  useAnnouncement(t('catalog.noResultsTitle'));
  return (
    <EmptyState
      role="alert"
      icon="search-off"
      title={t('catalog.noResultsTitle')}
      message={t('catalog.noResultsBody')}
      action={action}
    />
  );
}
