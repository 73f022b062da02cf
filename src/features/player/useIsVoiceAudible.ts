import { useSessionStore } from '@/state/session/store';
import { useSettings } from '@/state/settings';

export function useIsVoiceAudible(): boolean {
  const voiceOn = useSettings((settings) => settings.voiceOn);
  const hasVoiceFailed = useSessionStore(({ session }) => session?.hasVoiceFailed);
  return voiceOn && !hasVoiceFailed;
}
