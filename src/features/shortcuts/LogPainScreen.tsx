import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { InnerScreen } from '@/components/InnerScreen';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { convertPainToComfort, isPainLevel } from '@/domain/shortcut';
import { parseWholeNumber } from '@/domain/wholeNumber';
import { useTranslation } from '@/i18n';
import { getServices } from '@/services';
import { goBack } from '@/state/navigation';
import { savePainLevel } from '@/state/shortcuts';
import { showToast } from '@/state/toast';
import { useAsyncAction } from '@/state/useAsyncAction';

import { PainPicker } from './PainPicker';

/** From this level, the screen shows the advice on when to see a doctor. */
const SEVERE_PAIN = 7;

function parseLinkedPain(parameter: string | string[] | undefined): number | null {
  const pain = typeof parameter === 'string' ? parseWholeNumber(parameter) : null;
  return isPainLevel(pain) ? pain : null;
}

/** Any app or web page can open this link, so its `pain` parameter only preselects a level. */
export function LogPainScreen() {
  const linkedPain = parseLinkedPain(useLocalSearchParams().pain);
  return <LogPainForm key={linkedPain} initialPain={linkedPain} />;
}

function LogPainForm({ initialPain }: { initialPain: number | null }) {
  const { t } = useTranslation();
  const [pain, setPain] = useState(initialPain);
  const [entryId] = useState(() => getServices().device.createUuid());
  const saveAction = useAsyncAction(async () => {
    if (pain === null) return;
    await savePainLevel({ id: entryId, at: getServices().clock.now(), pain });
    showToast('success', 'surfaces.pain.saved');
    goBack();
  });

  return (
    <InnerScreen
      title={t('surfaces.system.painTitle')}
      backKind="close"
      onBack={goBack}
      footer={
        <Button
          label={t('common.save')}
          disabled={pain === null}
          loading={saveAction.isPending}
          onPress={() => saveAction.run()}
        />
      }
    >
      <Text variant="headline" heading>
        {t('surfaces.pain.question')}
      </Text>
      <Text tone="quiet">{t('surfaces.pain.scale')}</Text>
      <PainPicker label={t('surfaces.system.painParameter')} value={pain} onChange={setPain} />
      {pain !== null && (
        <Text variant="bodySmall" tone="quiet">
          {t('surfaces.pain.comfort', { comfort: convertPainToComfort(pain) })}
        </Text>
      )}
      {pain !== null && pain >= SEVERE_PAIN && (
        <Notice
          variant="warning"
          title={t('onboarding.stopTitle')}
          message={t('onboarding.stopBody')}
        />
      )}
    </InnerScreen>
  );
}
