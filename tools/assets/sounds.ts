import type { AmbientLoop, Cue, Timbre } from './synthesis';

/** The C major pentatonic scale, so that overlapping sounds are consonant. */
const PITCH = {
  G3: 196,
  C4: 261.63,
  E4: 329.63,
  G4: 392,
  A4: 440,
  C5: 523.25,
  E5: 659.26,
  G5: 783.99,
  A5: 880,
  C6: 1046.5,
  D6: 1174.66,
};

const MARIMBA: Timbre = {
  attackSeconds: 0.005,
  overtones: [
    { frequencyRatio: 1, gain: 1, decay: 4.5 },
    { frequencyRatio: 4, gain: 0.16, decay: 16 },
  ],
};

const BELL: Timbre = {
  attackSeconds: 0.008,
  overtones: [
    { frequencyRatio: 1, gain: 1, decay: 4 },
    { frequencyRatio: 2.003, gain: 0.24, decay: 6 },
    { frequencyRatio: 3.01, gain: 0.08, decay: 10 },
    { frequencyRatio: 4.2, gain: 0.03, decay: 18 },
  ],
};

const WOOD_BLOCK: Timbre = {
  attackSeconds: 0.003,
  overtones: [
    { frequencyRatio: 1, gain: 1, decay: 6 },
    { frequencyRatio: 1.58, gain: 0.25, decay: 12 },
  ],
};

const FLUTE: Timbre = {
  attackSeconds: 0.12,
  overtones: [
    { frequencyRatio: 1, gain: 1, decay: 0.8 },
    { frequencyRatio: 2, gain: 0.15, decay: 1.5 },
  ],
};

/** Cues differ in note count, contour and timbre, so that none depends on recognizing a pitch. */
export const CUES: Record<string, Cue> = {
  countdown: {
    timbre: MARIMBA,
    peak: 0.5,
    notes: [{ startSeconds: 0, seconds: 0.32, hertz: PITCH.C5 }],
  },
  start: {
    timbre: BELL,
    peak: 0.65,
    notes: [
      { startSeconds: 0, seconds: 0.9, hertz: PITCH.G5 },
      { startSeconds: 0, seconds: 0.9, hertz: PITCH.C6 },
    ],
  },
  halfway: {
    timbre: BELL,
    peak: 0.42,
    notes: [
      { startSeconds: 0, seconds: 0.18, hertz: PITCH.E5 },
      { startSeconds: 0.18, seconds: 0.45, hertz: PITCH.E5 },
    ],
  },
  ending: {
    timbre: WOOD_BLOCK,
    peak: 0.4,
    notes: [{ startSeconds: 0, seconds: 0.12, hertz: PITCH.D6 }],
  },
  switch: {
    timbre: MARIMBA,
    peak: 0.58,
    notes: [
      { startSeconds: 0, seconds: 0.3, hertz: PITCH.A5 },
      { startSeconds: 0.14, seconds: 0.3, hertz: PITCH.E5 },
      { startSeconds: 0.28, seconds: 0.45, hertz: PITCH.A5 },
    ],
  },
  rest: {
    timbre: BELL,
    peak: 0.52,
    notes: [
      { startSeconds: 0, seconds: 0.7, hertz: PITCH.E5 },
      { startSeconds: 0.3, seconds: 0.95, hertz: PITCH.A4 },
    ],
  },
  finish: {
    timbre: BELL,
    peak: 0.65,
    notes: [
      { startSeconds: 0, seconds: 1.2, hertz: PITCH.C5 },
      { startSeconds: 0.16, seconds: 1.2, hertz: PITCH.E5 },
      { startSeconds: 0.32, seconds: 1.2, hertz: PITCH.G5 },
      { startSeconds: 0.52, seconds: 1.4, hertz: PITCH.C6 },
    ],
  },
  rise: {
    timbre: FLUTE,
    peak: 0.16,
    notes: [{ startSeconds: 0, seconds: 0.55, hertz: PITCH.G4, endHertz: PITCH.C5 }],
  },
  fall: {
    timbre: FLUTE,
    peak: 0.16,
    notes: [{ startSeconds: 0, seconds: 0.55, hertz: PITCH.C5, endHertz: PITCH.G4 }],
  },
};

/** iOS suspends a locked app that plays no audio, so this loops quietly during a session. */
export const BACKGROUND_LOOP: AmbientLoop = {
  seconds: 6,
  peak: 0.04,
  chordHertz: [PITCH.G3, PITCH.C4, PITCH.E4, PITCH.G4, PITCH.C5],
};
