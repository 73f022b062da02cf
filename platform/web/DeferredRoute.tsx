import { createElement, useEffect, type ComponentType } from 'react';
import { create } from 'zustand';

import { PendingScreen } from '@/components/PendingScreen';
import type { RouteContext } from '@/features/shell/registerApp';
import { useAppStore } from '@/state/app';
import { goBack } from '@/state/navigation';
import { importRepositories } from '@/storage/database';

/** Leaves the first screen time to paint. */
const PRELOAD_DELAY_MS = 500;

type ChunkState = { status: 'loading' | 'error' } | { status: 'ready'; routes: RouteContext };

const useChunkStore = create<ChunkState>(() => ({ status: 'loading' }));

function loadChunk(): void {
  if (useChunkStore.getState().status === 'ready') return;
  useChunkStore.setState({ status: 'loading' });
  Promise.all([import('./allRoutes'), importRepositories()]).then(
    ([{ allRoutes }]) => useChunkStore.setState({ status: 'ready', routes: allRoutes }),
    () => useChunkStore.setState({ status: 'error' }),
  );
}

export function preloadAfterStartup(): void {
  useAppStore.subscribe(({ status }) => {
    if (status === 'ready') setTimeout(loadChunk, PRELOAD_DELAY_MS);
  });
}

/** Not `React.lazy`: it suspends even after a preload, and React shows a fallback for 300 ms. */
export function DeferredRoute({ id }: { id: string }) {
  const chunk = useChunkStore();
  useEffect(loadChunk, []);
  if (chunk.status !== 'ready') {
    return <PendingScreen status={chunk.status} onRetry={loadChunk} onBack={goBack} />;
  }
  return createElement(chunk.routes<{ default: ComponentType }>(id).default);
}
