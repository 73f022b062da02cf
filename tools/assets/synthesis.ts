export const SAMPLE_RATE = 22_050;

/** The share of a note over which it fades to zero, so that its end does not click. */
const RELEASE_FRACTION = 0.3;

interface Overtone {
  readonly frequencyRatio: number;
  readonly gain: number;
  /** Exponential decay over the whole note: the amplitude ends at e^-decay. */
  readonly decay: number;
}

export interface Timbre {
  readonly attackSeconds: number;
  readonly overtones: readonly Overtone[];
}

export interface Note {
  readonly startSeconds: number;
  readonly seconds: number;
  readonly hertz: number;
  /** When set, the pitch glides linearly from `hertz` to `endHertz`. */
  readonly endHertz?: number;
}

export interface Cue {
  readonly timbre: Timbre;
  /** Peak amplitude, where 1 is full scale. */
  readonly peak: number;
  readonly notes: readonly Note[];
}

export interface AmbientLoop {
  readonly seconds: number;
  readonly peak: number;
  readonly chordHertz: readonly number[];
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Raised cosine from 0 at `progress` 0 to 1 at `progress` 1 and beyond. */
function getFadeGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, progress))) / 2;
}

function sampleNote(note: Note, timbre: Timbre, cueSeconds: number): number {
  const elapsedSeconds = cueSeconds - note.startSeconds;
  const progress = elapsedSeconds / note.seconds;
  if (progress < 0 || progress > 1) return 0;

  const glideHertz = (note.endHertz ?? note.hertz) - note.hertz;
  const phase = 2 * Math.PI * elapsedSeconds * (note.hertz + (glideHertz * progress) / 2);
  const attackGain = getFadeGain(elapsedSeconds / timbre.attackSeconds);
  const releaseGain = getFadeGain((1 - progress) / RELEASE_FRACTION);
  const overtoneSamples = timbre.overtones.map(
    ({ frequencyRatio, gain, decay }) =>
      gain * Math.exp(-decay * progress) * Math.sin(frequencyRatio * phase),
  );
  return attackGain * releaseGain * sumValues(overtoneSamples);
}

function renderSignal(seconds: number, peak: number, getSample: (seconds: number) => number) {
  const length = Math.round(seconds * SAMPLE_RATE);
  const samples = Float64Array.from({ length }, (_, index) => getSample(index / SAMPLE_RATE));
  const maxAmplitude = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / maxAmplitude);
}

export function renderCue({ timbre, peak, notes }: Cue): Float64Array {
  const totalSeconds = Math.max(...notes.map((note) => note.startSeconds + note.seconds));
  return renderSignal(totalSeconds, peak, (seconds) =>
    sumValues(notes.map((note) => sampleNote(note, timbre, seconds))),
  );
}

/** Each tone and its swell complete whole cycles in the loop, so the loop has no discontinuity. */
export function renderAmbientLoop(loop: AmbientLoop): Float64Array {
  return renderSignal(loop.seconds, loop.peak, (seconds) => {
    const loopPhase = (2 * Math.PI * seconds) / loop.seconds;
    const toneSamples = loop.chordHertz.map((hertz, index) => {
      const swellGain =
        1 + 0.35 * Math.sin(loopPhase + (2 * Math.PI * index) / loop.chordHertz.length);
      const cycleCount = Math.round(hertz * loop.seconds);
      return (swellGain * Math.sin(cycleCount * loopPhase)) / (index + 1);
    });
    return sumValues(toneSamples);
  });
}
