import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { DatedList } from '@/components/DatedList';
import { EmptyState } from '@/components/EmptyState';
import { InnerScreen } from '@/components/InnerScreen';
import type { DiaryEntry } from '@/domain/diary';
import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';
import { useToday } from '@/state/time';
import { usePagedQuery, type PageQuery } from '@/state/usePagedQuery';

import { EntryCard } from './EntryCard';

const selectDiaryPage: PageQuery<DiaryEntry> = (db, request) => db.diaryEntries.selectPage(request);

export function DiaryScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const entries = usePagedQuery(selectDiaryPage);
  return (
    <InnerScreen
      title={t('common.diary')}
      onBack={goBack}
      footer={
        <Button
          icon="add"
          label={t('diary.newEntry')}
          onPress={() => router.navigate('/diary/new')}
        />
      }
      renderList={(listProps) => (
        <DatedList
          {...listProps}
          testID="diary-list"
          query={entries}
          today={today}
          ItemComponent={EntryCard}
          emptyState={
            <EmptyState
              icon="edit-note"
              title={t('diary.emptyTitle')}
              message={t('diary.emptyBody')}
            />
          }
        />
      )}
    />
  );
}
