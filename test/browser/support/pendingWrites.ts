import { expect } from '@playwright/test';

/** Runs in the page, and counts the requests that SQLite's worker has not answered. */
export function countWorkerRequests() {
  window.pendingWorkerRequestCount = 0;
  window.Worker = class extends Worker {
    constructor(...parameters) {
      super(...parameters);
      this.addEventListener('message', () => (window.pendingWorkerRequestCount -= 1));
    }

    postMessage(...parameters) {
      window.pendingWorkerRequestCount += 1;
      super.postMessage(...parameters);
    }
  };
}

/** For writes that change nothing on screen, such as checkpoints. */
export function waitForPendingWrites(page) {
  return expect.poll(() => page.evaluate(() => window.pendingWorkerRequestCount)).toBe(0);
}
