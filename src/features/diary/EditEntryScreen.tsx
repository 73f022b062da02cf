import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { NotFoundScreen } from '@/components/NotFoundScreen';
import { PendingScreen } from '@/components/PendingScreen';
import { useTranslation } from '@/i18n';
import { goBack, goToToday } from '@/state/navigation';
import { useStoredQuery } from '@/state/useStoredQuery';
import type { Db } from '@/storage/database';

import { EntryForm } from './EntryForm';
import { getEntryDateLabel } from './entryLabels';

export function EditEntryScreen() {
  const translator = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const query = useStoredQuery(
    useCallback((db: Db) => db.diaryEntries.selectById(entryId), [entryId]),
  );
  if (query.status !== 'ready')
    return <PendingScreen status={query.status} onRetry={query.retry} onBack={goBack} />;
  if (!query.data) return <NotFoundScreen onGoToToday={goToToday} />;
  return (
    <EntryForm
      key={query.data.id}
      title={translator.t('diary.editEntry')}
      subtitle={getEntryDateLabel(query.data, translator)}
      entryId={query.data.id}
      initialValues={query.data}
    />
  );
}
