import { BrandCard } from '@/components/BrandCard';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { SafetyAdvice } from '@/components/SafetyAdvice';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n';
import { useIsShort } from '@/theme';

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
  const isShort = useIsShort();
  const checkbox = (
    <Row
      role="checkbox"
      variant="card"
      title={t('onboarding.accept')}
      selected={isAcknowledged}
      onPress={() => onAcknowledgedChange(!isAcknowledged)}
    />
  );
  const footer = (
    <>
      {!isShort && checkbox}
      <Button label={t('common.continue')} disabled={!isAcknowledged} onPress={onContinue} />
    </>
  );
  return (
    <OnboardingStep stepNumber={1} footer={footer}>
      {!isShort && <BrandCard overline={t('onboarding.welcome')} />}
      <Text variant="headline" heading>
        {t('onboarding.safetyTitle')}
      </Text>
      <SafetyAdvice />
      {/* Where the advice scrolls, the user reaches its end before acknowledging it. */}
      {isShort && checkbox}
    </OnboardingStep>
  );
}
