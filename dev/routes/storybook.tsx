import { lazy, Suspense } from 'react';

import { LoadingState } from '@/components/LoadingState';

// Loaded on demand, so that Storybook and the stories stay out of the other routes' bundle.
const Storybook = lazy(() => import('../storybook'));

export default function StorybookRoute() {
  return (
    <Suspense fallback={<LoadingState />}>
      <Storybook />
    </Suspense>
  );
}
