const { readdirSync } = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');

/** From top to bottom. A layer may import its own and any lower one. */
const LAYERS = [
  ['test'],
  ['dev'],
  ['platform', 'modules'],
  ['app'],
  ['src/features'],
  ['src/state', 'src/components'],
  ['src/storage', 'src/services', 'src/content', 'src/i18n'],
  ['src/domain', 'src/theme'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer imports only from the layers below it. See docs/architecture.md.',
}));

const featureZones = readdirSync(path.join(ROOT, 'src/features')).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'Code that two features share belongs in src/components or src/state.',
}));

module.exports = {
  basePath: ROOT,
  zones: [
    ...layerZones,
    ...featureZones,
    { target: 'src/components', from: ['src/state', 'src/storage', 'src/services'] },
    { target: 'src/domain', from: 'src/theme' },
    { target: 'index.ts', from: ['dev', 'test'] },
  ],
};
