import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SegmentedProgress } from '@/components/SegmentedProgress';
import { Text } from '@/components/Text';
import { getSide, isWorkComplete } from '@/domain/player/selectors';
import type { PlayerState } from '@/domain/player/types';
import { useTranslation } from '@/i18n';
import { updateSettings, useSettings } from '@/state/settings';
import { createStyles } from '@/theme';

import { usePlayer } from './usePlayer';

function getStepFraction(player: PlayerState): number {
  if (isWorkComplete(player)) return 1;
  return getSide(player) === 'right' ? 0.5 : 0;
}

export function PlayerHeader() {
  const styles = useStyles();
  const { t, format } = useTranslation();
  const voiceOn = useSettings((settings) => settings.voiceOn);
  const { step, total, filledCount } = usePlayer((player) => ({
    step: player.stepIndex + 1,
    total: player.plan.length,
    filledCount: player.stepIndex + getStepFraction(player),
  }));
  return (
    <View style={styles.header}>
      <Text variant="bodyStrong" tabular ltr aria-hidden testID="player-step">
        {format.ratio(step, total)}
      </Text>
      <SegmentedProgress
        label={t('player.stepOfTotal', { step, total })}
        count={total}
        value={filledCount}
        style={styles.bar}
      />
      <IconButton
        role="switch"
        aria-checked={voiceOn}
        icon={voiceOn ? 'volume-up' : 'volume-off'}
        label={t('player.voice')}
        onPress={() => void updateSettings({ voiceOn: !voiceOn })}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
}));
