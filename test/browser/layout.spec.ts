import { openApp, playToEnd, startGentleStart } from './support/app';
import { expect, test } from './support/fixtures';
import { collectInEachLanguage } from './support/languages';
import { findLayoutFaults } from './support/layoutFaults';
import { collectFaults, FLOW_NAMES } from './support/screenFlows';

const LONG_WORD_LANGUAGES = ['de', 'el', 'fi', 'ru'];

test.use({ viewport: { width: 320, height: 568 } });

/** Sets the browser's font size, which the app follows as it follows a phone's text size. */
async function setFontScale(page, fontScale: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
}

for (const flowName of FLOW_NAMES) {
  test(`each language fits a small phone in ${flowName}`, async ({ page }) => {
    const faults = await collectFaults(page, flowName, () =>
      collectInEachLanguage(page, () => page.evaluate(findLayoutFaults)),
    );
    expect(faults).toEqual([]);
  });

  test(`200% text with reduced motion fits a small phone in ${flowName}`, async ({ page }) => {
    await setFontScale(page, 2);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const faults = await collectFaults(page, flowName, () =>
      collectInEachLanguage(page, () => page.evaluate(findLayoutFaults), LONG_WORD_LANGUAGES),
    );
    expect(faults).toEqual([]);
  });
}

test('at 200%, body text doubles and a headline stops at its own limit', async ({ page }) => {
  await setFontScale(page, 2);
  await page.goto('/');
  await expect(page.getByText('Napewell is for general wellbeing')).toHaveCSS('font-size', '32px');
  await expect(page.getByText('Before you start')).toHaveCSS('font-size', '38.4px');
});

test('Feedback shows its three answers without scrolling', async ({ page }) => {
  await openApp(page);
  await startGentleStart(page);
  await playToEnd(page);
  await expect(page.getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
});

test('the Paywall shows both prices without scrolling', async ({ page }) => {
  await openApp(page, '/paywall');
  await expect(page.getByText(/ a year$/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/ a month$/)).toBeInViewport({ ratio: 1 });
});
