import { INNER_ROUTE_NAMES } from '@/features/shell/routeNames';

/** Metro cannot list a directory without bundling it. */
export const DEFERRED_ROUTE_IDS = [
  '(tabs)/programs',
  '(tabs)/progress',
  ...INNER_ROUTE_NAMES,
  '+not-found',
].map((name) => `./${name}.tsx`);
