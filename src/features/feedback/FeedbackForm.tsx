import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { Button } from '@/components/Button';
import { InnerScreen } from '@/components/InnerScreen';
import { Notice } from '@/components/Notice';
import { ScaleSlider } from '@/components/ScaleSlider';
import { Text } from '@/components/Text';
import { DISCLAIMER_TIP_KEY } from '@/content/tips';
import { adaptIntensity, type Enrollment } from '@/domain/enrollment';
import { isHardTwice, type Rating, type SessionLog } from '@/domain/sessionLog';
import { useTranslation, type MessageKey } from '@/i18n';
import { submitFeedback } from '@/state/feedback';
import { goToToday } from '@/state/navigation';
import { useAsyncAction } from '@/state/useAsyncAction';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { useUserData } from '@/state/userData';

import { RatingPicker } from './RatingPicker';
import { SessionResult } from './SessionResult';

function getAdaptationKey({ intensityPercent }: Enrollment, rating: Rating): MessageKey {
  const change = adaptIntensity(intensityPercent, rating) - intensityPercent;
  if (change === 0) return 'feedback.same';
  return change > 0 ? 'feedback.longer' : 'feedback.shorter';
}

interface FeedbackFormProps {
  log: SessionLog;
  /** A session takes one answer, so a form that opens answered leaves at once. */
  isAnswered: boolean;
}

export function FeedbackForm({ log, isAnswered }: FeedbackFormProps) {
  const { t } = useTranslation();
  const { enrollments, recentRatings } = useUserData();
  const [rating, setRating] = useState<Rating | null>(null);
  const [comfort, setComfort] = useState<number | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(isAnswered);
  const submission = useAsyncAction(async () => {
    await submitFeedback(log.id, { rating, comfort });
    setIsSubmitted(true);
  });

  const enrollment = enrollments.find(({ id }) => id === log.enrollmentId);
  const isProgramEnd =
    log.completed && enrollment?.status === 'completed' && log.dayIndex === enrollment.currentDay;
  const unsavedRating = log.feedback === null ? rating : null;

  // Going back saves the answers too.
  useLeaveGuard(!isSubmitted && (rating !== null || comfort !== null), () => submission.run());
  useFocusEffect(
    useCallback(() => {
      if (!isSubmitted) return;
      if (isProgramEnd) router.replace('/program-complete');
      else goToToday();
    }, [isSubmitted, isProgramEnd]),
  );

  return (
    <InnerScreen footer={<Button label={t('common.done')} onPress={() => submission.run()} />}>
      <SessionResult log={log} enrollment={enrollment} />
      <RatingPicker value={rating} onChange={setRating} />
      {enrollment?.status === 'active' && unsavedRating && (
        <Text variant="bodySmall" tone="quiet">
          {t(getAdaptationKey(enrollment, unsavedRating))}
        </Text>
      )}
      {isHardTwice([unsavedRating, ...recentRatings]) && (
        <Notice variant="warning" title={t('today.cautionTitle')} message={t(DISCLAIMER_TIP_KEY)} />
      )}
      <ScaleSlider
        label={t('feedback.comfort')}
        value={comfort}
        minLabel={t('common.comfortLow')}
        maxLabel={t('common.comfortHigh')}
        onChange={setComfort}
        onClear={() => setComfort(null)}
      />
    </InnerScreen>
  );
}
