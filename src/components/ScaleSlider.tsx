import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createStyles, useTheme } from '@/theme';

import { Card } from './Card';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { getKeyboardProps, getWebProps } from './webProps';

const MIN_VALUE = 0;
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
  const rightwardStep = isRtl ? -1 : 1;

  function selectValue(candidate: number) {
    const nextValue = Math.min(MAX_VALUE, Math.max(MIN_VALUE, Math.round(candidate)));
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <Card>
      <View style={[styles.line, styles.header]}>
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
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        testID={testID}
        value={position}
        minimumValue={MIN_VALUE}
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
          tabIndex: 0,
          'aria-valuemin': MIN_VALUE,
          'aria-valuemax': MAX_VALUE,
          'aria-valuenow': position,
          'aria-valuetext': valueText,
          // Phones mirror the slider themselves; a browser mirrors the drawing but not the pointer.
          inverted: isRtl,
          trackHeight: sizes.track,
          thumbStyle: styles.thumb,
        })}
        {...getKeyboardProps({
          ArrowRight: () => selectValue(position + rightwardStep),
          ArrowLeft: () => selectValue(position - rightwardStep),
          ArrowUp: () => selectValue(position + 1),
          ArrowDown: () => selectValue(position - 1),
          Home: () => selectValue(MIN_VALUE),
          End: () => selectValue(MAX_VALUE),
          Enter: () => selectValue(position),
          ' ': () => selectValue(position),
        })}
      />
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
