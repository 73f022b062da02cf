import { readdirSync } from 'node:fs';
import path from 'node:path';

import { CLIPS } from './clips';
import { EXERCISES } from './exercises';
import { POSTERS } from './posters';

const EXERCISE_IDS = new Set(EXERCISES.map(({ id }) => id));

const listAssetFiles = (directoryName) =>
  new Set(readdirSync(path.resolve(__dirname, '../../assets', directoryName)));

describe('exercise media', () => {
  it('has exactly one video file for each exercise', () => {
    expect(listAssetFiles('videos')).toEqual(new Set(EXERCISES.map(({ videoFile }) => videoFile)));
  });

  it('has exactly one poster file for each exercise', () => {
    expect(listAssetFiles('posters')).toEqual(new Set(EXERCISES.map(({ id }) => `${id}.webp`)));
  });

  it('registers a clip for each exercise', () => {
    expect(new Set(Object.keys(CLIPS))).toEqual(EXERCISE_IDS);
  });

  it('registers a poster for each exercise', () => {
    expect(new Set(Object.keys(POSTERS))).toEqual(EXERCISE_IDS);
  });
});
