import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExercisePoster } from '@/components/ExercisePoster';
import { FittedText } from '@/components/FittedText';
import { HeroCard } from '@/components/HeroCard';
import { IconTile } from '@/components/IconTile';
import { InnerScreen } from '@/components/InnerScreen';
import { Text } from '@/components/Text';
import { MAIN_PROGRAMS } from '@/content/programs';
import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';
import { createStyles, useIsShort, useTheme } from '@/theme';

const UNLOCK_KEYS = [
  'paywall.unlockSessions',
  'paywall.unlockFocus',
  'paywall.unlockBuilder',
] as const;

interface PaywallLayoutProps {
  /** Shown at the end of the top bar. */
  trailing?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The hero and the unlocks, which every state of the Paywall shows above `children`. */
export function PaywallLayout({ trailing, footer, children }: PaywallLayoutProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { t } = useTranslation();
  const isShort = useIsShort();
  return (
    <InnerScreen backKind="close" onBack={goBack} trailing={trailing} footer={footer}>
      <HeroCard>
        {!isShort && (
          <View style={styles.posters}>
            {MAIN_PROGRAMS.map(({ id, coverExerciseId }) => (
              <View key={id} style={styles.flexible}>
                <ExercisePoster exerciseId={coverExerciseId} size="fill" />
              </View>
            ))}
          </View>
        )}
        <View>
          <Text variant="title" tone="accent" heading={1}>
            {t('paywall.title')}
          </Text>
          <Text variant="bodySmall" tone="quiet">
            {t('paywall.tagline')}
          </Text>
        </View>
      </HeroCard>
      <View role="list" style={styles.unlocks}>
        {UNLOCK_KEYS.map((key) => (
          <View key={key} role="listitem" style={styles.unlock}>
            <IconTile icon="check" size={sizes.chip} />
            <FittedText style={styles.flexible}>{t(key)}</FittedText>
          </View>
        ))}
      </View>
      {children}
    </InnerScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  posters: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
  unlocks: { gap: spacing.sm },
  unlock: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
