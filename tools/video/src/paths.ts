import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const SOURCE_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
export const OUTPUT_DIRECTORY = join(SOURCE_DIRECTORY, '../out');
export const MANIFEST_PATH = join(SOURCE_DIRECTORY, '../rendered.json');
export const APP_DIRECTORY = join(SOURCE_DIRECTORY, '../../..');
export const VIDEO_DIRECTORY = join(APP_DIRECTORY, 'assets/videos');
export const POSTER_DIRECTORY = join(APP_DIRECTORY, 'assets/posters');

export const getVideoPath = (id: string) => join(VIDEO_DIRECTORY, `${id}.mp4`);
export const getPosterPath = (id: string) => join(POSTER_DIRECTORY, `${id}.webp`);
