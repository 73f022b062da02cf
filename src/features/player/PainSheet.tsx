import { Button } from '@/components/Button';
import { WarningSigns } from '@/components/SafetyAdvice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { isWorkComplete } from '@/domain/player/selectors';
import { useTranslation } from '@/i18n';
import { sendPlayerCommand } from '@/state/session/store';

import { usePlayer } from './usePlayer';

export function PainSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  // During a rest the exercise is over, so there is nothing to leave out.
  const canDrop = !usePlayer(isWorkComplete);
  return (
    <Sheet
      visible
      title={t('player.hurtsTitle')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('player.endSession')} onPress={() => sendPlayerCommand('stop')} />
          {canDrop && (
            <Button
              variant="secondary"
              label={t('player.drop')}
              onPress={() => sendPlayerCommand('drop')}
            />
          )}
        </>
      }
    >
      <WarningSigns />
      {canDrop && (
        <Text variant="bodySmall" align="center">
          {t('player.dropHint')}
        </Text>
      )}
    </Sheet>
  );
}
