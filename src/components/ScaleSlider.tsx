import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, useTheme } from '@/theme';

import { Adjustable } from './Adjustable';
import { Card } from './Card';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { getWebProps } from './webProps';

const MAX_VALUE = 10;
const UNSET_POSITION = 5;

export interface ScaleSliderProps {
  label: string;
  /** An integer from 0 to 10, or null until the user touches the slider. */
  value: number | null;
  minLabel: string;
  maxLabel: string;
  error?: string;
  onChange: (value: number) => void;
  testID?: string;
}

export function ScaleSlider({
  label,
  value,
  minLabel,
  maxLabel,
  error,
  onChange,
  testID,
}: ScaleSliderProps) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const { t, format, isRtl } = useTranslation();
  const isSet = value !== null;
  const position = value ?? UNSET_POSITION;
  const valueText = isSet ? format.number(value) : t('kit.notSet');

  function selectValue(candidate: number) {
    const nextValue = Math.round(candidate);
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <Card>
      <View aria-hidden style={[styles.line, styles.header]}>
        <Text variant="bodyStrong">{label}</Text>
        <Text
          variant={isSet ? 'headline' : 'bodySmall'}
          tone={isSet ? 'default' : 'quiet'}
          align="end"
          style={styles.lineEnd}
          tabular={isSet}
        >
          {valueText}
        </Text>
      </View>
      {/* The native slider has no name of its own, and speaks its value as a percentage. */}
      <Adjustable
        label={label}
        value={position}
        max={MAX_VALUE}
        valueText={valueText}
        onChange={selectValue}
        testID={testID}
      >
        <Slider
          value={position}
          maximumValue={MAX_VALUE}
          step={1}
          tapToSeek
          onValueChange={selectValue}
          // A tap on the resting thumb changes nothing, so only this event reports it.
          onSlidingComplete={selectValue}
          minimumTrackTintColor={isSet ? colors.primary : colors.track}
          maximumTrackTintColor={colors.track}
          thumbTintColor={isSet ? colors.primary : colors.textQuiet}
          style={styles.slider}
          {...getWebProps({
            // Phones mirror the slider themselves; a browser mirrors the drawing but not the pointer.
            inverted: isRtl,
            trackHeight: sizes.track,
            thumbStyle: styles.thumb,
          })}
        />
      </Adjustable>
      <View style={styles.footer}>
        <View style={styles.line}>
          <Text variant="bodySmall" tone="quiet">
            {minLabel}
          </Text>
          <Text variant="bodySmall" tone="quiet" align="end" style={styles.lineEnd}>
            {maxLabel}
          </Text>
        </View>
        <FieldError message={error} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  lineEnd: { flexGrow: 1 },
  header: { alignItems: 'center', alignContent: 'center', minHeight: sizes.chip },
  slider: { height: sizes.touchTarget },
  thumb: { width: sizes.thumb, height: sizes.thumb, borderRadius: radii.pill },
  footer: { gap: spacing.sm },
}));
