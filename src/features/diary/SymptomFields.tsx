import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ClearButton } from '@/components/ClearButton';
import { ScaleSlider } from '@/components/ScaleSlider';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useTranslation } from '@/i18n';
import { createStyles } from '@/theme';

import type { EntryFieldProps } from './useEntryForm';

export function SymptomFields({ control }: EntryFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { field: comfort } = useController({ control, name: 'comfort' });
  const { field: stiffness } = useController({ control, name: 'stiffness' });
  const { field: headache } = useController({ control, name: 'headache' });
  return (
    <>
      <ScaleSlider
        label={t('diary.comfort')}
        value={comfort.value}
        minLabel={t('common.comfortLow')}
        maxLabel={t('common.comfortHigh')}
        onChange={comfort.onChange}
      />
      <ScaleSlider
        label={t('diary.stiffness')}
        value={stiffness.value}
        minLabel={t('diary.stiffnessLow')}
        maxLabel={t('diary.stiffnessHigh')}
        onChange={stiffness.onChange}
        onClear={() => stiffness.onChange(null)}
      />
      <SectionTitle
        title={t('diary.headache')}
        trailing={
          <View style={styles.answer}>
            <View style={styles.clearSlot}>
              {headache.value !== null && (
                <ClearButton
                  fieldLabel={t('diary.headache')}
                  onPress={() => headache.onChange(null)}
                />
              )}
            </View>
            <SegmentedControl
              compact
              label={t('diary.headache')}
              options={[
                { value: false, label: t('common.no') },
                { value: true, label: t('common.yes') },
              ]}
              value={headache.value}
              onChange={headache.onChange}
            />
          </View>
        }
      />
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  answer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginStart: 'auto' },
  // Reserved while empty, so that the first answer does not rewrap the line.
  clearSlot: { width: sizes.touchTarget },
}));
