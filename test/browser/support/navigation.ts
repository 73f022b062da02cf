import { expect, type Page } from '@playwright/test';

/** Opens `path` as a link would, with no reload. */
export function openPath(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Waits until a frame passes with no change to the page, so that `onLayout` results are drawn. */
export function waitForLayout(page: Page) {
  return page.evaluate(async () => {
    // The test clock replaces requestAnimationFrame, but a ResizeObserver follows real frames.
    const waitForFrame = () =>
      new Promise((resolve) => {
        const observer = new ResizeObserver(() => {
          observer.disconnect();
          setTimeout(() => scheduler.postTask(resolve, { priority: 'background' }));
        });
        observer.observe(document.body);
      });
    await document.fonts.ready;
    let previousHtml;
    do {
      previousHtml = document.body.innerHTML;
      await waitForFrame();
    } while (document.body.innerHTML !== previousHtml && !document.querySelector('[role=timer]'));
  });
}

/** Waits until `text` is on the top sheet, or else on the visible screen. */
export async function waitForScreen(page: Page, text: string) {
  const container = page.getByRole('dialog').or(page.getByRole('main')).last();
  await expect(container).toContainText(text);
  await waitForLayout(page);
}

export async function expireToast(page: Page) {
  const toastDurationMs = 5000;
  await page.clock.fastForward(toastDurationMs);
  await expect(page.getByRole('alert')).toBeHidden();
}
