import { readFileSync, writeFileSync } from 'node:fs';

import type { Clip } from '../clips/types';
import { hashValue } from '../hash';
import { MANIFEST_PATH } from '../paths';

/** For each clip, a hash of the definition and tempo from which its files were rendered. */
const readManifest = () =>
  JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as Record<string, string>;

export const isRenderCurrent = (clip: Clip) => readManifest()[clip.id] === hashValue(clip);

export function recordRender(clip: Clip): void {
  const manifest = { ...readManifest(), [clip.id]: hashValue(clip) };
  writeFileSync(MANIFEST_PATH, `${JSON.stringify(manifest, Object.keys(manifest).sort(), 2)}\n`);
}
