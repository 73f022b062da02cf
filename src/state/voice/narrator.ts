import { estimateReadingMs } from '@/domain/voice';
import type { Translate } from '@/i18n';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';

import { useSettings } from '../settings';
import { showToast } from '../toast';
import type { CoachVoice } from './coachVoice';
import { speakWithWatchdog } from './watchdog';

interface NarratorOptions {
  readonly isVoiceOn: () => boolean;
  readonly onEngineFailure?: () => void;
  /** Called instead of an announcement's `onEnd` when another narrator cuts it off. */
  readonly onSuperseded?: () => void;
}

/** Speaks one text at a time for one session or sample, and shows each voice problem once. */
export class Narrator {
  /** Translates into the language that is spoken. */
  readonly t: Translate;
  private cancelCurrent: (() => void) | undefined;
  private hasEngineFailed = false;
  private hasReportedFallback = false;

  constructor(
    private readonly voice: CoachVoice,
    private readonly options: NarratorOptions,
  ) {
    this.t = voice.t;
  }

  isAudible(): boolean {
    return this.options.isVoiceOn() && !this.hasEngineFailed;
  }

  /** Calls `onEnd` when `text` has been spoken or, without a voice, after its reading time. */
  announceText(text: string, onEnd: () => void): void {
    this.stopSpeech();
    if (this.isAudible()) this.checkSelection();
    const delayMs = this.voice.announcementDelayMs;
    if (!this.isAudible()) this.startTimer(onEnd, estimateReadingMs(text));
    else if (delayMs > 0) this.startTimer(() => this.speakAnnouncement(text, onEnd), delayMs);
    else this.speakAnnouncement(text, onEnd);
  }

  /** Speaks a short cue that nothing waits for. */
  speakText(text: string): void {
    this.stopSpeech();
    if (!this.isAudible() || !this.voice.selection) return;
    this.cancelCurrent = speakWithWatchdog(this.createUtterance(text), () => undefined);
  }

  /** Also cancels the pending `onEnd`. */
  stopSpeech(): void {
    this.cancelCurrent?.();
  }

  private createUtterance(text: string) {
    const rate = useSettings.getState().voiceRatePercent / 100;
    return { text, rate, language: this.voice.requestedLanguage, ...this.voice.selection };
  }

  private speakAnnouncement(text: string, onEnd: () => void): void {
    this.cancelCurrent = speakWithWatchdog(this.createUtterance(text), (outcome) => {
      if (outcome === 'superseded') return this.options.onSuperseded?.();
      if (outcome !== 'done') this.reportEngineFailure();
      if (outcome === 'error') this.startTimer(onEnd, estimateReadingMs(text));
      else onEnd();
    });
  }

  private startTimer(callback: () => void, delayMs: number): void {
    const timer = setTimeout(callback, delayMs);
    this.cancelCurrent = () => clearTimeout(timer);
  }

  private checkSelection(): void {
    const { selection, requestedLanguage } = this.voice;
    if (!selection) {
      this.reportEngineFailure();
    } else if (selection.language !== requestedLanguage && !this.hasReportedFallback) {
      this.hasReportedFallback = true;
      showToast('info', 'player.voiceMissing', {
        requested: LANGUAGE_NAMES[requestedLanguage],
        fallback: LANGUAGE_NAMES[selection.language],
      });
    }
  }

  private reportEngineFailure(): void {
    this.hasEngineFailed = true;
    showToast('info', 'player.voiceUnavailable');
    this.options.onEngineFailure?.();
  }
}
