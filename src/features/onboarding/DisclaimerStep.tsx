import { BrandCard } from '@/components/BrandCard';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { SafetyAdvice } from '@/components/SafetyAdvice';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n';

import { OnboardingStep } from './OnboardingStep';

interface DisclaimerStepProps {
  isAcknowledged: boolean;
  onAcknowledgedChange: (isAcknowledged: boolean) => void;
  onContinue: () => void;
}

export function DisclaimerStep({
  isAcknowledged,
  onAcknowledgedChange,
  onContinue,
}: DisclaimerStepProps) {
  const { t } = useTranslation();
  const footer = (
    <Button label={t('common.continue')} disabled={!isAcknowledged} onPress={onContinue} />
  );
  // The checkbox scrolls with the advice, so that a small screen shows the advice before it.
  return (
    <OnboardingStep stepNumber={1} footer={footer}>
      <BrandCard overline={t('onboarding.welcome')} />
      <Text variant="headline" heading>
        {t('onboarding.safetyTitle')}
      </Text>
      <SafetyAdvice />
      <Row
        role="checkbox"
        variant="card"
        title={t('onboarding.accept')}
        selected={isAcknowledged}
        onPress={() => onAcknowledgedChange(!isAcknowledged)}
      />
    </OnboardingStep>
  );
}
