import { BED, CUES } from './sounds';
import { renderAmbientLoop, renderCue, SAMPLE_RATE } from './synthesis';
import { encodeWav } from './wav';
import { writeAsset } from './writeAsset';

for (const [name, cue] of Object.entries(CUES)) {
  writeAsset(`sounds/${name}.wav`, encodeWav(renderCue(cue), SAMPLE_RATE));
}
writeAsset('sounds/bed.wav', encodeWav(renderAmbientLoop(BED), SAMPLE_RATE));
