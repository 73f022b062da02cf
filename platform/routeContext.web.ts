import { createElement } from 'react';

import type { RouteContext } from '@/features/shell/registerApp';

import { DeferredRoute, preloadAfterStartup } from './web/DeferredRoute';
import { DEFERRED_ROUTE_IDS } from './web/deferredRouteIds';

/** The layouts and the two screens that a launch can open. */
const startupRoutes = require.context('../app', true, /(_layout|onboarding|tabs\)\/index)\.tsx$/);

function getRouteModule(id: string) {
  return DEFERRED_ROUTE_IDS.includes(id)
    ? { default: () => createElement(DeferredRoute, { id }) }
    : startupRoutes(id);
}

/**
 * Puts every other route in one chunk. The router's `asyncRoutes` makes a chunk per route, and then
 * loads each library that two of them share at start-up.
 */
export const routeContext: RouteContext = Object.assign(getRouteModule, {
  id: 'web',
  keys: () => [...startupRoutes.keys(), ...DEFERRED_ROUTE_IDS],
  resolve: (id: string) => id,
});

preloadAfterStartup();
