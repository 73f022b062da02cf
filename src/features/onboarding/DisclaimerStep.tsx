import { useWindowDimensions } from 'react-native';

import { BrandCard } from '@/components/BrandCard';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { SafetyAdvice } from '@/components/SafetyAdvice';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n';

import { OnboardingStep } from './OnboardingStep';

/** In a shorter window, the card would push the advice out of view. */
const BRAND_CARD_MIN_HEIGHT = 780;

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
  const { height } = useWindowDimensions();
  const footer = (
    <>
      <Row
        role="checkbox"
        variant="card"
        title={t('onboarding.accept')}
        selected={isAcknowledged}
        onPress={() => onAcknowledgedChange(!isAcknowledged)}
      />
      <Button label={t('common.continue')} disabled={!isAcknowledged} onPress={onContinue} />
    </>
  );
  return (
    <OnboardingStep stepNumber={1} footer={footer}>
      {height >= BRAND_CARD_MIN_HEIGHT && <BrandCard overline={t('onboarding.welcome')} />}
      <Text variant="headline" heading>
        {t('onboarding.safetyTitle')}
      </Text>
      <SafetyAdvice />
    </OnboardingStep>
  );
}
