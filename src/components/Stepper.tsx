import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, useFillColor } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface StepperProps {
  /** What the value is, for the buttons' screen-reader names. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The value with its unit, such as "30 s". Defaults to the localized number. */
  valueText?: string;
  onChange: (value: number) => void;
  testID?: string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  valueText,
  onChange,
  testID,
}: StepperProps) {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const backgroundColor = useFillColor();
  const text = valueText ?? format.number(value);

  function changeValue(delta: number) {
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  // VoiceOver has no live regions, but speaks a button's new value after a press.
  return (
    <View
      role="group"
      aria-label={label}
      testID={testID}
      style={[styles.stepper, { backgroundColor }]}
    >
      <IconButton
        icon="remove"
        label={t('kit.decrease', { name: label })}
        accessibilityValue={{ text }}
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text variant="bodyStrong" align="center" tabular aria-live="polite" style={styles.value}>
        {text}
      </Text>
      <IconButton
        icon="add"
        label={t('kit.increase', { name: label })}
        accessibilityValue={{ text }}
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', borderRadius: radii.xl },
  value: { flexShrink: 1, minWidth: sizes.control },
}));
