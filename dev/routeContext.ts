import type { RouteContext } from '@/features/shell/registerApp';

const appRoutes = require.context('../app');
const devRoutes = require.context('./routes');

/** The app's routes, plus the dev panel and Storybook. */
export const routeContext: RouteContext = Object.assign(
  (id: string) => (devRoutes.keys().includes(id) ? devRoutes(id) : appRoutes(id)),
  {
    id: 'dev',
    keys: () => [...appRoutes.keys(), ...devRoutes.keys()],
    resolve: (id: string) => id,
  },
);
