import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SOURCE_DIRECTORY } from './paths';

export const hashValue = (value: unknown) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);

/** A hash of the files in the given directories of `src`. */
export function hashSources(directories: readonly string[]): string {
  return hashValue(
    directories.flatMap((directory) =>
      readdirSync(join(SOURCE_DIRECTORY, directory))
        .sort()
        .map((name) => readFileSync(join(SOURCE_DIRECTORY, directory, name), 'utf8')),
    ),
  );
}
