import { useTranslation, type Translate } from '@/i18n';

import { Button } from './Button';

export interface VoiceSampleButtonProps {
  isSpeaking: boolean;
  speakSample: (getText: (translateSpeech: Translate) => string) => void;
  stopSample: () => void;
}

export function VoiceSampleButton({ isSpeaking, speakSample, stopSample }: VoiceSampleButtonProps) {
  const { t } = useTranslation();
  const startSample = () => speakSample((translateSpeech) => translateSpeech('settings.sample'));
  return (
    <Button
      variant="secondary"
      icon={isSpeaking ? 'stop' : 'volume-up'}
      label={t(isSpeaking ? 'settings.stopSample' : 'settings.playSample')}
      onPress={isSpeaking ? stopSample : startSample}
    />
  );
}
