import { BACKGROUND_LOOP, CUES } from './sounds';
import { renderAmbientLoop, renderCue, SAMPLE_RATE } from './synthesis';
import { encodeWav } from './wav';
import { writeAsset } from './writeAsset';

for (const [name, cue] of Object.entries(CUES)) {
  writeAsset(`sounds/${name}.wav`, encodeWav(renderCue(cue), SAMPLE_RATE));
}
writeAsset('sounds/backgroundLoop.wav', encodeWav(renderAmbientLoop(BACKGROUND_LOOP), SAMPLE_RATE));
