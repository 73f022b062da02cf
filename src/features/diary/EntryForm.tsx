import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { InnerScreen } from '@/components/InnerScreen';
import { SectionDivider } from '@/components/SectionDivider';
import { Text } from '@/components/Text';
import type { DiaryValues } from '@/domain/diary';
import { useTranslation } from '@/i18n';

import { HighPressureSheet } from './HighPressureSheet';
import { NoteField } from './NoteField';
import { ReadingFields } from './ReadingFields';
import { SymptomFields } from './SymptomFields';
import { goToDiary, useEntryForm } from './useEntryForm';

interface EntryFormProps {
  title: string;
  subtitle?: string;
  entryId: string;
  initialValues: DiaryValues;
}

export function EntryForm({ title, subtitle, entryId, initialValues }: EntryFormProps) {
  const { t } = useTranslation();
  const { control, submission, discardSheetProps, noticeSheetProps } = useEntryForm(
    entryId,
    initialValues,
  );
  return (
    <InnerScreen
      title={title}
      backKind="close"
      onBack={goToDiary}
      footer={
        <Button
          label={t('common.save')}
          loading={submission.isPending}
          onPress={() => submission.run()}
        />
      }
    >
      {subtitle ? (
        <Text variant="bodySmall" tone="quiet" align="center">
          {subtitle}
        </Text>
      ) : null}
      <SymptomFields control={control} />
      <SectionDivider />
      <ReadingFields control={control} />
      <NoteField control={control} />
      <ConfirmSheet {...discardSheetProps} />
      <HighPressureSheet {...noticeSheetProps} />
    </InnerScreen>
  );
}
