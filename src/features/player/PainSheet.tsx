import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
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
      <Notice
        icon="medical-services"
        title={t('onboarding.stopTitle')}
        message={t('onboarding.stopBody')}
      />
      <Notice
        variant="warning"
        title={t('onboarding.emergencyTitle')}
        message={t('onboarding.emergencyBody')}
      />
      {canDrop && (
        <Text variant="bodySmall" tone="quiet">
          {t('player.dropHint')}
        </Text>
      )}
    </Sheet>
  );
}
