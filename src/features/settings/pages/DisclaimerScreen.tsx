import { InnerScreen } from '@/components/InnerScreen';
import { SafetyAdvice } from '@/components/SafetyAdvice';
import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <InnerScreen title={t('settings.safety')} onBack={goBack}>
      <SafetyAdvice />
    </InnerScreen>
  );
}
