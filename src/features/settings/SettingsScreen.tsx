import { InnerScreen } from '@/components/InnerScreen';
import { SectionDivider } from '@/components/SectionDivider';
import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';

import { AboutSection } from './AboutSection';
import { DataSection } from './data/DataSection';
import { DisplaySection } from './DisplaySection';
import { ReminderSection } from './ReminderSection';
import { SessionSection } from './SessionSection';
import { SubscriptionSection } from './SubscriptionSection';
import { VoiceSection } from './VoiceSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <InnerScreen title={t('common.settings')} onBack={goBack}>
      <ReminderSection />
      <SectionDivider />
      <VoiceSection />
      <SectionDivider />
      <SessionSection />
      <SectionDivider />
      <DisplaySection />
      <SectionDivider />
      <SubscriptionSection />
      <SectionDivider />
      <DataSection />
      <SectionDivider />
      <AboutSection />
    </InnerScreen>
  );
}
