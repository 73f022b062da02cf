import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { summarizeProgress } from '@/domain/player/summary';
import type { PlayerState } from '@/domain/player/types';
import { useTranslation, type MessageKey } from '@/i18n';
import { sendPlayerCommand } from '@/state/session/store';

import { usePlayer } from './usePlayer';

function getConsequenceKey(player: PlayerState): MessageKey {
  const { secondsDone, completed } = summarizeProgress(player);
  if (secondsDone === 0) return 'player.stopEmpty';
  return completed ? 'player.stopCounts' : 'player.stopPartial';
}

export function StopSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const consequenceKey = usePlayer(getConsequenceKey);
  return (
    <Sheet
      visible
      title={t('player.stopTitle')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('player.keepGoing')} onPress={() => sendPlayerCommand('resume')} />
          <Button
            variant="secondary"
            label={t('player.endSession')}
            onPress={() => sendPlayerCommand('stop')}
          />
        </>
      }
    >
      <Text tone="quiet">{t(consequenceKey)}</Text>
    </Sheet>
  );
}
