import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import { InnerScreen } from '@/components/InnerScreen';
import { getColumnStyle, Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';
import { isSessionOpen, sendPlayerCommand, useSessionStore } from '@/state/session/store';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { createStyles } from '@/theme';

import { ExerciseText } from './ExerciseText';
import { PainSheet } from './PainSheet';
import { PlayerClip } from './PlayerClip';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { StopSheet } from './StopSheet';
import { useKeepScreenOn } from './useKeepScreenOn';
import { usePlayer } from './usePlayer';

type SheetName = 'stop' | 'pain';

export function PlayerScreen() {
  const status = useSessionStore(({ session }) => session?.status);
  const sessionId = useSessionStore(({ session }) => session?.header.id);

  useFocusEffect(
    useCallback(() => {
      if (status === 'saved') router.replace(`/feedback/${sessionId}`);
      else if (status === undefined || status === 'discarded') goBack();
    }, [status, sessionId]),
  );

  return status === undefined ? null : <SessionView />;
}

function SessionView() {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOpen = useSessionStore(({ session }) => isSessionOpen(session));
  const retrySave = useSessionStore(({ session }) =>
    session?.status === 'saveFailed' ? session.retrySave : undefined,
  );
  const isPaused = usePlayer((player) => player.pauseReason !== null);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  // Any command that ends the pause closes the sheet, including one from the lock screen.
  if (!isPaused && sheetName !== null) setSheetName(null);

  const openSheet = (name: SheetName) => {
    sendPlayerCommand('pause');
    setSheetName(name);
  };
  useLeaveGuard(isOpen, () => openSheet('stop'));
  useKeepScreenOn(!isPaused);

  if (retrySave) {
    return (
      <InnerScreen title={t('common.appName')}>
        <ErrorState
          title={t('player.saveFailedTitle')}
          message={t('player.saveFailedBody')}
          onRetry={retrySave}
        />
      </InnerScreen>
    );
  }
  return (
    <Screen onAccessibilityEscape={() => openSheet('stop')}>
      <View style={styles.column}>
        <PlayerHeader />
        <PlayerClip />
        <ExerciseText />
        <PlayerControls onStop={() => openSheet('stop')} onPain={() => openSheet('pain')} />
      </View>
      {sheetName === 'stop' && <StopSheet onClose={() => setSheetName(null)} />}
      {sheetName === 'pain' && <PainSheet onClose={() => setSheetName(null)} />}
    </Screen>
  );
}

const useStyles = createStyles((theme) => ({
  column: {
    ...getColumnStyle(theme),
    flex: 1,
    gap: theme.spacing.md,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.lg,
  },
}));
