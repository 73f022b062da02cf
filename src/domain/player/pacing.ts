import type { Tempo } from '../exercise';

export type TempoPhase = 'move' | 'hold' | 'return' | 'relax';

export interface PacingSegment {
  readonly phase: TempoPhase;
  readonly repetitionIndex: number;
  readonly startMs: number;
  readonly endMs: number;
  /** The clip position that corresponds to `startMs`. */
  readonly clipOffsetMs: number;
}

/**
 * Fills `durationMs` with repetitions. A repetition starts only if its move and return fit, the
 * last hold is shortened to fit, and the remainder extends the last relaxation.
 */
export function buildPacing(tempo: Tempo, durationMs: number): PacingSegment[] {
  const moveMs = tempo.moveSeconds * 1000;
  const holdMs = tempo.holdSeconds * 1000;
  const returnMs = tempo.returnSeconds * 1000;
  const relaxMs = tempo.relaxSeconds * 1000;
  const clipOffsets = {
    move: 0,
    hold: moveMs,
    return: moveMs + holdMs,
    relax: moveMs + holdMs + returnMs,
  };

  const segments: PacingSegment[] = [];
  let startMs = 0;
  const appendSegment = (phase: TempoPhase, lengthMs: number, repetitionIndex: number) => {
    if (lengthMs === 0) return;
    const endMs = startMs + lengthMs;
    segments.push({ phase, repetitionIndex, startMs, endMs, clipOffsetMs: clipOffsets[phase] });
    startMs = endMs;
  };
  const canRepeatAt = (offsetMs: number) => offsetMs + moveMs + returnMs <= durationMs;

  for (let index = 0; startMs < durationMs; index += 1) {
    if (canRepeatAt(startMs)) {
      appendSegment('move', moveMs, index);
      appendSegment('hold', Math.min(holdMs, durationMs - startMs - returnMs), index);
      appendSegment('return', returnMs, index);
    }
    appendSegment('relax', canRepeatAt(startMs + relaxMs) ? relaxMs : durationMs - startMs, index);
  }
  return segments;
}

export function findSegment(
  segments: readonly PacingSegment[],
  elapsedMs: number,
): PacingSegment | undefined {
  return segments.find((segment) => elapsedMs < segment.endMs);
}
