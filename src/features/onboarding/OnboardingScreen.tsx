import { useState } from 'react';

import type { ReminderSettings } from '@/domain/reminders';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { DisclaimerStep } from './DisclaimerStep';
import { ReminderStep } from './ReminderStep';
import { VoiceStep } from './VoiceStep';

const SUGGESTED_REMINDER: ReminderSettings = {
  reminderOn: true,
  reminderTime: DEFAULT_SETTINGS.reminderTime,
  reminderDays: DEFAULT_SETTINGS.reminderDays,
};

export function OnboardingScreen() {
  const [step, setStep] = useState<'disclaimer' | 'voice' | 'reminder'>('disclaimer');
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [reminder, setReminder] = useState(SUGGESTED_REMINDER);

  switch (step) {
    case 'disclaimer':
      return (
        <DisclaimerStep
          isAcknowledged={isAcknowledged}
          onAcknowledgedChange={setIsAcknowledged}
          onContinue={() => setStep('voice')}
        />
      );
    case 'voice':
      return (
        <VoiceStep onBack={() => setStep('disclaimer')} onContinue={() => setStep('reminder')} />
      );
    case 'reminder':
      return (
        <ReminderStep
          value={reminder}
          onChange={(changes) => setReminder((previous) => ({ ...previous, ...changes }))}
          onBack={() => setStep('voice')}
        />
      );
  }
}
