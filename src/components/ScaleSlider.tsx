import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { DIARY_LIMITS } from '@/domain/diary';
import { useTranslation } from '@/i18n';
import { createStyles, useFontScale, useTheme } from '@/theme';

import { Adjustable } from './Adjustable';
import { Card } from './Card';
import { ClearButton } from './ClearButton';
import { FittedText } from './FittedText';
import { Text } from './Text';
import { getWebProps } from './webProps';

const MAX_VALUE = DIARY_LIMITS.scale.max;
const UNSET_POSITION = MAX_VALUE / 2;
/** At 100% text. Fixed, so that a drag does not rewrap the label and move the slider. */
const VALUE_WIDTH = 104;

export interface ScaleSliderProps {
  label: string;
  /** An integer from 0 to 10, or null until the user touches the slider. */
  value: number | null;
  minLabel: string;
  maxLabel: string;
  onChange: (value: number) => void;
  /** Adds a button that returns an optional slider to null. */
  onClear?: () => void;
  testID?: string;
}

export function ScaleSlider({
  label,
  value,
  minLabel,
  maxLabel,
  onChange,
  onClear,
  testID,
}: ScaleSliderProps) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const { t, format, isRtl } = useTranslation();
  const fontScale = useFontScale();
  const isSet = value !== null;
  const position = value ?? UNSET_POSITION;
  const valueText = isSet ? format.number(value) : t('kit.notSet');

  function selectValue(candidate: number) {
    const nextValue = Math.round(candidate);
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <FittedText
          aria-hidden
          variant="bodyStrong"
          style={[styles.label, { flexBasis: sizes.minLabelWidth * fontScale }]}
        >
          {label}
        </FittedText>
        <View style={[styles.value, { width: VALUE_WIDTH * fontScale }]}>
          {isSet && onClear && <ClearButton fieldLabel={label} onPress={onClear} />}
          <Text
            aria-hidden
            variant={isSet ? 'headline' : 'bodySmall'}
            tone={isSet ? 'default' : 'quiet'}
            align="end"
            tabular
            style={styles.valueText}
          >
            {valueText}
          </Text>
        </View>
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
      <View style={styles.line}>
        <Text variant="bodySmall" tone="quiet">
          {minLabel}
        </Text>
        <Text variant="bodySmall" tone="quiet" align="end" style={styles.lineEnd}>
          {maxLabel}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  card: { paddingTop: spacing.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  lineEnd: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 0 },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  valueText: { minWidth: sizes.chip },
  slider: { height: sizes.touchTarget },
  thumb: { width: sizes.thumb, height: sizes.thumb, borderRadius: radii.pill },
}));
