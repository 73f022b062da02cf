import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FittedText } from '@/components/FittedText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { PinnedView } from '@/components/PinnedView';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/i18n';
import { sendPlayerCommand } from '@/state/session/store';
import { createStyles, useTheme } from '@/theme';

import { CountdownRing } from './CountdownRing';
import { usePlayer } from './usePlayer';

/** The labels share one line with the ring. */
const MAX_LABEL_SCALE = 1.3;

interface PlayerControlsProps {
  onStop: () => void;
  onPain: () => void;
}

export function PlayerControls({ onStop, onPain }: PlayerControlsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isPaused = usePlayer((player) => player.pauseReason !== null);
  return (
    <>
      <View style={styles.ringRow}>
        <RoundControl icon="stop" label={t('player.stop')} onPress={onStop} />
        <CountdownRing />
        <RoundControl
          icon="skip-next"
          label={t('player.skip')}
          onPress={() => sendPlayerCommand('skip')}
        />
      </View>
      <PinnedView style={styles.buttons}>
        {isPaused && (
          <Button
            variant="secondary"
            label={t('player.hurts')}
            onPress={onPain}
            style={styles.painButton}
          />
        )}
        <Button
          icon={isPaused ? 'play-arrow' : 'pause'}
          label={t(isPaused ? 'player.resume' : 'player.pause')}
          onPress={() => sendPlayerCommand(isPaused ? 'resume' : 'pause')}
          style={styles.mainButton}
        />
      </PinnedView>
    </>
  );
}

interface RoundControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function RoundControl({ icon, label, onPress }: RoundControlProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.roundControl}>
      <IconTile icon={icon} variant="secondary" size={sizes.thumbnail} />
      <FittedText
        variant="label"
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </FittedText>
    </Touchable>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  ringRow: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  roundControl: { flex: 1, alignItems: 'center', gap: spacing.xs, borderRadius: radii.lg },
  label: { alignSelf: 'stretch' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  painButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  mainButton: { flexGrow: 2, paddingHorizontal: spacing.sm },
}));
