import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');

/** `relativePath` is relative to the project's `assets` directory. */
export function writeAsset(relativePath: string, contents: Buffer): void {
  const outputPath = path.join(ASSETS_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, contents);
  console.log(`assets/${relativePath}: ${Math.ceil(contents.length / 1000)} KB`);
}
