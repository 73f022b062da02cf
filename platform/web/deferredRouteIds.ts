import { INNER_ROUTE_NAMES } from '@/features/shell/routeNames';

/** Metro cannot list a directory without bundling it. */
export const DEFERRED_ROUTE_IDS = ['(tabs)/programs', '(tabs)/progress', ...INNER_ROUTE_NAMES].map(
  (name) => `./${name}.tsx`,
);
