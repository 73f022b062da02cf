import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { hashSources } from '../hash';
import { OUTPUT_DIRECTORY } from '../paths';
import { createBodyCage, createSkin } from './body';
import { createBrows, createEyes, createLashes, createTeeth } from './face';
import { createHair } from './hair';
import { MakeHuman } from './makehuman';
import { bakeOcclusion } from './occlusion';
import { createHeadEnvelope } from './scalp';
import { createShirt } from './shirt';
import { createTrousers } from './trousers';
import type { Figure } from './types';

function buildFigure(): Figure {
  const source = new MakeHuman();
  const body = createBodyCage(source);
  const bones = source.readBones(body.positions);
  const lashes = createLashes(source, body);
  const skin = createSkin(source, body, lashes);
  const shirt = createShirt(body);
  const trousers = createTrousers(source, body);
  const solidDetails = [...createEyes(source, body, bones), ...createHair(skin)];
  const solidLayers = [skin, shirt, trousers, ...solidDetails].flatMap((part) => part.layers);
  bakeOcclusion(solidLayers);
  const details = [...solidDetails, lashes, createTeeth(source, body), ...createBrows(skin)];
  const headEnvelope = createHeadEnvelope(
    skin,
    bones.findIndex(({ name }) => name === 'head'),
  );
  return { bones, skin, shirt, trousers, details, headEnvelope };
}

/** Builds the figure once for each version of the source that defines it, and caches it. */
export function loadFigure(): Figure {
  const cachePath = join(OUTPUT_DIRECTORY, `figure-${hashSources(['figure', 'mesh', 'math'])}.bin`);
  if (!existsSync(cachePath)) {
    // Renaming is atomic, so a concurrent command never reads a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    writeFileSync(temporaryPath, serialize(buildFigure()));
    renameSync(temporaryPath, cachePath);
  }
  return deserialize(readFileSync(cachePath)) as Figure;
}
