import type { Checkpoint } from '@/domain/checkpoint';
import { createPlayer, reducePlayer } from '@/domain/player/reducer';
import { getNextDeadline } from '@/domain/player/schedule';
import { getStepProgress, isAnnouncing } from '@/domain/player/selectors';
import type { PlayerEvent, PlayerProgress, PlayerState } from '@/domain/player/types';
import type { SessionHeader } from '@/domain/sessionLog';
import { getServices } from '@/services';

import { getDatabase } from '../database';
import { Coach } from './coach';
import { saveSession } from './save';
import { useSessionStore, type Session } from './store';
import { useSettings } from '../settings';
import { loadCoachVoice, type CoachVoice } from '../voice/coachVoice';
import { Narrator } from '../voice/narrator';

const CHECKPOINT_INTERVAL_MS = 3000;
const HALTING_EVENTS: readonly PlayerEvent['type'][] = ['pause', 'interrupt', 'stop'];

/** Drives one session outside React: performs the player's effects and sleeps until its deadline. */
class SessionRunner {
  private session: Session;
  private readonly coach: Coach;
  private tickTimer: ReturnType<typeof setTimeout> | undefined;
  private checkpointedAt = 0;
  private pendingSave = Promise.resolve();

  constructor(header: SessionHeader, progress: PlayerProgress, voice: CoachVoice) {
    this.session = {
      header,
      player: createPlayer(progress, getServices().clock.now()),
      status: 'running',
      usesAudio: true,
      hasVoiceFailed: false,
      sendCommand: (type) => this.dispatchEvent({ type }),
      restartSpeech: () => this.restartSpeech(),
      waitForSave: () => this.pendingSave,
      retrySave: () => void this.saveResult(),
    };
    const narrator = new Narrator(voice, {
      isVoiceOn: () => useSettings.getState().voiceOn,
      onEngineFailure: () => this.updateSession({ hasVoiceFailed: true }),
      onSuperseded: () => {
        if (this.session.player.phase === 'ended') this.releaseAudio();
      },
    });
    this.coach = new Coach(narrator, (announcementId) =>
      this.dispatchEvent({ type: 'announcementEnded', announcementId }),
    );
  }

  dispatchEvent(event: PlayerEvent): void {
    const previous = this.session.player;
    if (previous.phase === 'ended') return;
    // A pause keeps its start time until a resume, so a session stopped during it ended then.
    const keepsPauseTime = previous.pauseReason !== null && HALTING_EVENTS.includes(event.type);
    const now = keepsPauseTime ? previous.updatedAt : getServices().clock.now();
    const { state: player, effects } = reducePlayer(previous, event, now);
    this.updateSession({ player });
    for (const effect of effects) this.coach.performEffect(effect, player);
    this.scheduleTick();
    if (player.phase === 'ended') this.closeSession();
    else if (this.isCheckpointDue(previous)) this.writeCheckpoint();
  }

  private updateSession(changes: Partial<Session>): void {
    this.session = { ...this.session, ...changes };
    useSessionStore.setState({ session: this.session, resumable: null });
  }

  private restartSpeech(): void {
    const { player } = this.session;
    // The end of the closing words releases the audio, so they must not be cancelled.
    if (player.phase === 'ended') return;
    this.coach.performEffect({ type: isAnnouncing(player) ? 'announce' : 'stopSpeech' }, player);
  }

  private scheduleTick(): void {
    clearTimeout(this.tickTimer);
    const deadline = getNextDeadline(this.session.player);
    if (deadline === null) return;
    const delayMs = deadline - getServices().clock.now();
    this.tickTimer = setTimeout(() => this.dispatchEvent({ type: 'tick' }), delayMs);
  }

  private isCheckpointDue(previous: PlayerState): boolean {
    const { phase, stepIndex, pauseReason, updatedAt } = this.session.player;
    return (
      phase !== previous.phase ||
      stepIndex !== previous.stepIndex ||
      pauseReason !== previous.pauseReason ||
      Math.abs(updatedAt - this.checkpointedAt) >= CHECKPOINT_INTERVAL_MS
    );
  }

  private createCheckpoint(): Checkpoint {
    const { plan, stepIndex, steps, updatedAt } = this.session.player;
    return {
      header: this.session.header,
      progress: { plan, stepIndex, steps },
      savedAt: updatedAt,
    };
  }

  private writeCheckpoint(): void {
    const checkpoint = this.createCheckpoint();
    this.checkpointedAt = checkpoint.savedAt;
    getDatabase()
      .write((db) => db.checkpoint.replace(checkpoint))
      // The session is intact in memory, and the final save reports a failure that persists.
      .catch(() => undefined);
  }

  private closeSession(): void {
    const { player } = this.session;
    const wasStopped = getStepProgress(player).outcome === null;
    if (wasStopped) this.releaseAudio();
    else this.coach.speakClosingText(player, () => this.releaseAudio());
    this.pendingSave = this.saveResult();
  }

  private releaseAudio(): void {
    // A session that started during the closing words has taken the audio over.
    if (useSessionStore.getState().session !== this.session) return;
    getServices().cues.release();
    this.updateSession({ usesAudio: false });
  }

  private async saveResult(): Promise<void> {
    this.updateSession({ status: 'saving' });
    try {
      const log = await saveSession(this.createCheckpoint());
      this.updateSession({ status: log ? 'saved' : 'discarded' });
    } catch {
      this.updateSession({ status: 'saveFailed' });
    }
  }
}

/** Performs no access check: use `startSession` or `startTodayWorkout`. */
export async function runSession(header: SessionHeader, progress: PlayerProgress): Promise<void> {
  const [voice] = await Promise.all([loadCoachVoice(), getServices().cues.prepare()]);
  new SessionRunner(header, progress, voice).dispatchEvent({ type: 'resume' });
}
