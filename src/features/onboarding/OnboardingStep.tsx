import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';

import { InnerScreen } from '@/components/InnerScreen';
import { SegmentedProgress } from '@/components/SegmentedProgress';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTranslation } from '@/i18n';
import { useTheme } from '@/theme';

const STEP_COUNT = 3;

interface OnboardingStepProps {
  /** 1-based. */
  stepNumber: number;
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

export function OnboardingStep({ stepNumber, ...screenProps }: OnboardingStepProps) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const title = t('onboarding.step', { step: stepNumber, total: STEP_COUNT });
  useHardwareBack(screenProps.onBack);
  useAnnouncement(title);
  return (
    <InnerScreen
      title={title}
      header={
        <SegmentedProgress
          label={title}
          count={STEP_COUNT}
          value={stepNumber}
          style={{ marginBottom: spacing.md }}
        />
      }
      {...screenProps}
    />
  );
}
