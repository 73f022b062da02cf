import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE = /^(dev|test)\/|^(?!node_modules).*\.(test|stories)\.tsx?$|@storybook/;
/** Its presence shows that the maps were found, and that their paths have the expected form. */
const RELEASE_SOURCE = 'src/state/app.ts';

/** The repository-relative path of every file in the export's source maps. */
function listSources(exportDirectory: string): string[] {
  return readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const text = readFileSync(path.join(exportDirectory, fileName), 'utf8');
      return (JSON.parse(text) as { sources: string[] }).sources;
    })
    .map((source) => source.replace(/^\//, ''));
}

for (const exportDirectory of process.argv.slice(2)) {
  const sources = listSources(exportDirectory);
  if (!sources.includes(RELEASE_SOURCE)) {
    throw new Error(`No source map in ${exportDirectory} lists ${RELEASE_SOURCE}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `${exportDirectory} contains development files: ${developmentSources.join(', ')}`,
    );
  }
  console.log(`${exportDirectory}: ${sources.length} source files, none for development.`);
}
