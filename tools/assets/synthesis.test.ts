import { BACKGROUND_LOOP, CUES } from './sounds';
import { renderAmbientLoop, renderCue } from './synthesis';

describe('renderCue', () => {
  it.each(Object.entries(CUES))('starts and ends %s at zero amplitude', (_name, cue) => {
    const samples = renderCue(cue);
    expect(samples[0]).toBeCloseTo(0, 4);
    expect(samples.at(-1)).toBeCloseTo(0, 4);
  });
});

describe('renderAmbientLoop', () => {
  it('keeps the same slope across the loop boundary', () => {
    const samples = renderAmbientLoop(BACKGROUND_LOOP);
    expect(samples[0] - samples.at(-1)).toBeCloseTo(samples[1] - samples[0], 5);
  });
});
