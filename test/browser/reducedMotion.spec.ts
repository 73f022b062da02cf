import { getButton, openApp } from './support/app';
import { expect, test } from './support/fixtures';

/** Runs in the page. Collects each fractional offset or opacity, which only an animation sets. */
function recordAnimationFrames() {
  window.animationFrames = [];
  new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      const values = `${target.style.transform} ${target.style.opacity}`;
      if (/\.\d{3}/.test(values)) window.animationFrames.push(values);
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
}

const ANIMATED_ACTIONS = {
  switch: (page) => page.getByRole('switch', { name: 'Sounds' }).click(),
  toast: (page) => getButton(page, 'Export diary').click(),
  sheet: (page) => getButton(page, 'Delete all data').click(),
};

for (const [reducedMotion, expected] of [
  ['no-preference', Object.keys(ANIMATED_ACTIONS)],
  ['reduce', []],
]) {
  test(`the motion preference "${reducedMotion}" animates [${expected}]`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page, '/settings');
    await page.evaluate(recordAnimationFrames);
    const animatedNames = [];
    for (const [name, runAction] of Object.entries(ANIMATED_ACTIONS)) {
      await runAction(page);
      if (name === 'toast') await expect(page.getByRole('alert')).toBeAttached();
      await page.clock.runFor(500);
      if (await page.evaluate(() => window.animationFrames.splice(0).length))
        animatedNames.push(name);
    }
    expect(animatedNames).toEqual(expected);
  });
}
