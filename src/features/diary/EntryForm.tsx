import { View } from 'react-native';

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
import { useErrorScroll } from './useErrorScroll';

interface EntryFormProps {
  title: string;
  subtitle?: string;
  entryId: string;
  initialValues: DiaryValues;
}

export function EntryForm({ title, subtitle, entryId, initialValues }: EntryFormProps) {
  const { t } = useTranslation();
  const { scrollRef, measureReadings, scrollToErrors } = useErrorScroll();
  const { control, submission, discardSheetProps, noticeSheetProps } = useEntryForm(
    entryId,
    initialValues,
    scrollToErrors,
  );
  return (
    <InnerScreen
      title={title}
      backKind="close"
      onBack={goToDiary}
      scrollRef={scrollRef}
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
      <View onLayout={measureReadings}>
        <ReadingFields control={control} />
      </View>
      <NoteField control={control} />
      <ConfirmSheet {...discardSheetProps} />
      <HighPressureSheet {...noticeSheetProps} />
    </InnerScreen>
  );
}
