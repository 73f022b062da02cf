import { View } from 'react-native';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n';
import type { BillingPlan } from '@/services/billing';
import { useTheme } from '@/theme';

interface PlanPickerProps {
  plans: readonly BillingPlan[];
  selectedPlan: BillingPlan | undefined;
  disabled: boolean;
  onSelect: (plan: BillingPlan) => void;
}

export function PlanPicker({ plans, selectedPlan, disabled, onSelect }: PlanPickerProps) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('paywall.choosePlan')} style={{ gap: spacing.sm }}>
      {plans.map((plan) => (
        <Row
          key={plan.productId}
          variant="card"
          role="radio"
          title={t(`paywall.plans.${plan.period}.title`)}
          trailing={
            <Text variant="bodyStrong">
              {t(`paywall.plans.${plan.period}.price`, { price: plan.price })}
            </Text>
          }
          selected={plan === selectedPlan}
          disabled={disabled}
          onPress={() => onSelect(plan)}
        />
      ))}
    </View>
  );
}
