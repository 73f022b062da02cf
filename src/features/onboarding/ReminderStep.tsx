import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ReminderFields } from '@/components/ReminderFields';
import { Text } from '@/components/Text';
import type { ReminderSettings } from '@/domain/reminders';
import { useTranslation } from '@/i18n';
import { getServices } from '@/services';
import { acceptDisclaimer } from '@/state/disclaimer';
import {
  openReminderSystemSettings,
  requestReminderPermission,
  useReminderStore,
} from '@/state/reminders';
import { updateSettings } from '@/state/settings';
import { useTimeStore } from '@/state/time';
import { useAsyncAction } from '@/state/useAsyncAction';

import { OnboardingStep } from './OnboardingStep';

interface ReminderStepProps {
  value: ReminderSettings;
  onChange: (changes: Partial<ReminderSettings>) => void;
  onBack: () => void;
}

function needsPermission(reminder: ReminderSettings): boolean {
  return reminder.reminderOn || getServices().lockScreen?.needsNotificationPermission === true;
}

async function finishOnboarding(reminder: ReminderSettings): Promise<void> {
  if (useReminderStore.getState().availability !== 'unsupported') {
    await updateSettings(reminder);
    if (needsPermission(reminder)) await requestReminderPermission();
  }
  await acceptDisclaimer();
}

export function ReminderStep({ value, onChange, onBack }: ReminderStepProps) {
  const { t } = useTranslation();
  const { availability } = useReminderStore();
  const firstWeekday = useTimeStore((time) => time.firstWeekday);
  const finish = useAsyncAction(finishOnboarding);
  const needsWeekday =
    value.reminderOn && availability !== 'denied' && value.reminderDays.length === 0;
  const footer = (
    <Button
      label={t('common.continue')}
      disabled={needsWeekday}
      loading={finish.isPending}
      onPress={() => finish.run(value)}
    />
  );
  return (
    <OnboardingStep stepNumber={3} onBack={onBack} footer={footer}>
      <Text variant="headline" heading>
        {t('onboarding.reminderTitle')}
      </Text>
      <Text tone="quiet">{t('onboarding.reminderBody')}</Text>
      <ReminderFields
        value={value}
        availability={availability}
        firstWeekday={firstWeekday}
        onChange={onChange}
        onOpenSystemSettings={openReminderSystemSettings}
      />
      {needsPermission(value) && availability === 'undetermined' && (
        <Notice message={t('onboarding.permissionHint')} />
      )}
    </OnboardingStep>
  );
}
