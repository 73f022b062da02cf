import type { MovementKind } from '../exercise';
import { COUNTDOWN_SECONDS, type PlanStep } from '../plan';
import { buildPacing, findSegment, type PacingSegment, type TempoPhase } from './pacing';
import { getStep, isTimerRunning } from './selectors';
import type { Cue, PacingTone, PacingWord, PlayerEffect, PlayerState } from './types';

/** Sides shorter than this get no halfway or ending cues. */
const PROGRESS_CUE_MIN_SECONDS = 20;
const ENDING_CUE_SECONDS = [3, 2, 1];
/** The minimum distance between a pacing effect and a cue. */
const CUE_CLEARANCE_MS = 800;
/** Lets the word for a return fall between the ending cues, or the user would go on holding. */
const RETURN_WORD_CLEARANCE_MS = 300;

const PACING_TONES: Partial<Record<TempoPhase, PacingTone>> = { move: 'rise', return: 'fall' };
const BREATH_WORDS: Partial<Record<TempoPhase, PacingWord>> = {
  move: 'inhale',
  hold: 'hold',
  return: 'exhale',
};

export interface ScheduledEffect {
  /** Offset from the start of the phase. */
  readonly atMs: number;
  readonly effect: PlayerEffect;
}

function scheduleCue(cue: Cue, atMs: number): ScheduledEffect {
  return { atMs, effect: { type: 'cue', cue } };
}

function isEndingCue({ effect }: ScheduledEffect): boolean {
  return effect.type === 'cue' && effect.cue === 'ending';
}

function selectPacingWord(kind: MovementKind, segment: PacingSegment): PacingWord | null {
  if (kind === 'flow') return null;
  if (kind === 'breath') return BREATH_WORDS[segment.phase] ?? null;
  const isFirstRepetition = segment.repetitionIndex === 0;
  if (segment.phase === 'move' && !isFirstRepetition) return 'again';
  if (segment.phase === 'hold' && isFirstRepetition) return 'hold';
  return segment.phase === 'return' ? 'release' : null;
}

/** Pacing yields to `cues`: it is delayed past them, and omitted if its segment ends first. */
function schedulePacing(
  kind: MovementKind,
  segment: PacingSegment,
  cues: readonly ScheduledEffect[],
): ScheduledEffect[] {
  const word = selectPacingWord(kind, segment);
  const isReturnWord = word !== null && segment.phase === 'return';
  let atMs = segment.startMs;
  for (const cue of cues) {
    const clearanceMs =
      isReturnWord && isEndingCue(cue) ? RETURN_WORD_CLEARANCE_MS : CUE_CLEARANCE_MS;
    if (Math.abs(cue.atMs - atMs) < clearanceMs) atMs = cue.atMs + clearanceMs;
  }
  // A tone marks an exact moment, so a delayed one would mislead.
  const tone = atMs === segment.startMs ? (PACING_TONES[segment.phase] ?? null) : null;
  if (atMs >= segment.endMs || (word === null && tone === null)) return [];
  return [{ atMs, effect: { type: 'pace', word, tone } }];
}

function scheduleWork(step: PlanStep, durationMs: number): ScheduledEffect[] {
  // Offsets count back from the end, so a resumed side does not repeat a cue that has played.
  const progressCues = [
    scheduleCue('halfway', durationMs - (step.sideSeconds * 1000) / 2),
    ...ENDING_CUE_SECONDS.map((seconds) => scheduleCue('ending', durationMs - seconds * 1000)),
  ].filter(({ atMs }) => atMs > 0 && step.sideSeconds >= PROGRESS_CUE_MIN_SECONDS);
  const cues = [scheduleCue('start', 0), ...progressCues];
  const pacing = buildPacing(step.tempo, durationMs).flatMap((segment) =>
    schedulePacing(step.kind, segment, cues),
  );
  return [...cues, ...pacing].sort((a, b) => a.atMs - b.atMs);
}

/** Every effect of the current phase, in time order. */
export function getPhaseSchedule(state: PlayerState): ScheduledEffect[] {
  switch (state.phase) {
    case 'countdown':
      return Array.from({ length: COUNTDOWN_SECONDS }, (_, index) =>
        scheduleCue('countdown', index * 1000),
      );
    case 'work':
      return scheduleWork(getStep(state), state.phaseDurationMs);
    case 'rest':
      return [scheduleCue('rest', 0)];
    default:
      return [];
  }
}

/** The repetition segment in progress, or undefined outside the work phase. */
export function getCurrentSegment(state: PlayerState): PacingSegment | undefined {
  if (state.phase !== 'work') return undefined;
  return findSegment(
    buildPacing(getStep(state).tempo, state.phaseDurationMs),
    state.phaseElapsedMs,
  );
}

/**
 * The epoch time of the next tick: the next effect, pacing segment or whole second of the
 * countdown. Null while no timer runs.
 */
export function getNextDeadline(state: PlayerState): number | null {
  if (!isTimerRunning(state)) return null;
  const { phaseDurationMs, phaseElapsedMs } = state;
  const offsetMs = Math.min(
    phaseElapsedMs + ((phaseDurationMs - phaseElapsedMs) % 1000 || 1000),
    getPhaseSchedule(state).find(({ atMs }) => atMs > phaseElapsedMs)?.atMs ?? Infinity,
    getCurrentSegment(state)?.endMs ?? Infinity,
  );
  return state.updatedAt + offsetMs - phaseElapsedMs;
}
