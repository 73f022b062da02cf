import { useState } from 'react';

import type { DiaryValues } from '@/domain/diary';
import { useTranslation } from '@/i18n';
import { getServices } from '@/services';

import { EntryForm } from './EntryForm';

/** Every entry has a comfort, so the form shows one first. The other fields start unanswered. */
const INITIAL_VALUES: DiaryValues = {
  comfort: 5,
  stiffness: null,
  headache: null,
  systolic: null,
  diastolic: null,
  pulse: null,
  note: '',
};

export function NewEntryScreen() {
  const { t } = useTranslation();
  // One id for the life of the form, so that a second Save updates the entry of the first.
  const [entryId] = useState(() => getServices().device.createUuid());
  return <EntryForm title={t('diary.newEntry')} entryId={entryId} initialValues={INITIAL_VALUES} />;
}
