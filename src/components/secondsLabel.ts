import type { Translate } from '@/i18n';

export function getSecondsLabel(seconds: number, isBilateral: boolean, t: Translate): string {
  return t(isBilateral ? 'common.secondsPerSide' : 'common.seconds', { seconds });
}
