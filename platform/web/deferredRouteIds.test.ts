import { readdirSync } from 'node:fs';
import path from 'node:path';

import { DEFERRED_ROUTE_IDS } from './deferredRouteIds';

const STARTUP_ROUTE_IDS = [
  './_layout.tsx',
  './onboarding.tsx',
  './(tabs)/_layout.tsx',
  './(tabs)/index.tsx',
];

it('lists every route file that is not loaded at start-up', () => {
  const routeIds = readdirSync(path.join(__dirname, '../../app'), { recursive: true })
    .map((file) => `./${file.split(path.sep).join('/')}`)
    .filter((id) => id.endsWith('.tsx'));

  expect([...STARTUP_ROUTE_IDS, ...DEFERRED_ROUTE_IDS].sort()).toEqual(routeIds.sort());
});
