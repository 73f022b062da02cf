import type { Cue, PacingTone, PacingWord, PlayerEffect, PlayerState } from '@/domain/player/types';
import { getServices } from '@/services';

import { useSettings } from '../settings';
import { getAnnouncementText, getClosingTextKey, getCueTextKey } from './script';
import type { Narrator } from '../voice/narrator';

/** Turns the player's effects into speech, sound and vibration, as the settings allow. */
export class Coach {
  constructor(
    private readonly narrator: Narrator,
    private readonly onAnnouncementEnd: (announcementId: number) => void,
  ) {}

  performEffect(effect: PlayerEffect, player: PlayerState): void {
    switch (effect.type) {
      case 'announce':
        return this.narrator.announceText(getAnnouncementText(player, this.narrator.t), () =>
          this.onAnnouncementEnd(player.announcementId),
        );
      case 'stopSpeech':
        return this.narrator.stopSpeech();
      case 'cue':
        return this.playCue(effect.cue, player);
      case 'pace':
        return this.playPacing(effect.word, effect.tone);
    }
  }

  speakClosingText(player: PlayerState, onEnd: () => void): void {
    this.narrator.announceText(this.narrator.t(getClosingTextKey(player)), onEnd);
  }

  private playCue(cue: Cue, player: PlayerState): void {
    const { soundOn, hapticsOn } = useSettings.getState();
    const { cues } = getServices();
    if (soundOn) cues.playSound(cue);
    if (hapticsOn) cues.vibrate(cue);
    const textKey = getCueTextKey(player, cue);
    if (textKey) this.narrator.speakText(this.narrator.t(textKey));
  }

  private playPacing(word: PacingWord | null, tone: PacingTone | null): void {
    const { spokenPacingOn, soundOn } = useSettings.getState();
    if (!spokenPacingOn) return;
    if (word && this.narrator.isAudible())
      this.narrator.speakText(this.narrator.t(`coach.${word}`));
    else if (tone && soundOn) getServices().cues.playSound(tone);
  }
}
