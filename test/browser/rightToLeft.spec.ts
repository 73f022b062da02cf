import { getButton, openApp, runDevAction } from './support/app';
import { expect, test } from './support/fixtures';
import { readMessages, setDeviceLanguage } from './support/languages';
import { getSecondsInput, selectExercises, startDrag } from './support/workouts';

const HEBREW = readMessages('he');

/** The characters of `target` in the order in which they are drawn from left to right. */
function readLeftToRight(target) {
  return target.evaluate(({ firstChild: node }) =>
    [...node.data]
      .map((character, index) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + 1);
        return { character, left: range.getBoundingClientRect().left };
      })
      .sort((first, second) => first.left - second.left)
      .map(({ character }) => character)
      .join(''),
  );
}

function isMirrored(target) {
  return target.evaluate((element) => {
    let scaleX = 1;
    for (let box = element; box; box = box.parentElement) {
      scaleX *= new DOMMatrix(getComputedStyle(box).transform).a;
    }
    return scaleX < 0;
  });
}

async function clickAtFraction(target, fractionFromLeft: number) {
  const { width, height } = await target.boundingBox();
  await target.click({ position: { x: width * fractionFromLeft, y: height / 2 } });
}

async function openQuickWorkout(page, titles: string[]) {
  await openApp(page, '/exercises');
  await selectExercises(page, titles);
  await getButton(page, /^Quick workout ·/).click();
}

test('in Hebrew, 65 s reads 1:05 and step 3 of 7 reads 3/7', async ({ page }) => {
  await openApp(page, '/exercises');
  for (let index = 0; index < 7; index += 1) await page.getByRole('checkbox').nth(index).click();
  await getButton(page, /^Quick workout ·/).click();
  await getSecondsInput(page, await page.getByTestId('editor-item-title').nth(2).innerText()).fill(
    '65',
  );
  await getButton(page, 'Start').click();
  for (const step of ['2/7', '3/7']) {
    await page.clock.fastForward(500);
    await getButton(page, 'Skip').click();
    await expect(page.getByTestId('player-step')).toHaveText(step);
  }
  await getButton(page, 'Pause').click();

  await setDeviceLanguage(page, 'he');
  expect(await readLeftToRight(page.getByTestId('player-countdown'))).toBe('1:05');
  expect(await readLeftToRight(page.getByTestId('player-step'))).toBe('3/7');
});

test('in Hebrew, the clip is mirrored for the right side only', async ({ page }) => {
  const clip = page.getByTestId('player-clip');
  await openQuickWorkout(page, ['Side neck stretch']);
  await setDeviceLanguage(page, 'he');
  await getButton(page, HEBREW.common.start).click();
  await expect(clip).toContainText(HEBREW.player.side.left);
  expect(await isMirrored(clip.locator('video'))).toBe(false);

  await page.clock.runFor(5000);
  await page.clock.fastForward(60_000);
  await expect(clip).toContainText(HEBREW.player.side.right);
  expect(await isMirrored(clip.locator('video'))).toBe(true);
});

test('in Hebrew, a slider increases to the left', async ({ page }) => {
  const slider = page.getByRole('slider', { name: HEBREW.diary.comfort });
  await openApp(page, '/diary/new');
  await setDeviceLanguage(page, 'he');
  await clickAtFraction(slider, 0.2);
  await expect(slider).toHaveAttribute('aria-valuenow', '8');
  await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuenow', '9');
});

test("in Hebrew, a chart's latest day is on the left", async ({ page }) => {
  const chart = page.getByTestId('comfort-chart');
  await openApp(page, '/progress');
  await runDevAction(page, 'Load sample history');
  await setDeviceLanguage(page, 'he');
  await clickAtFraction(chart.getByRole('slider'), 0.05);
  await expect(chart).toContainText(HEBREW.common.today);
  expect(await isMirrored(chart.locator('svg').first())).toBe(true);
});

test('in Hebrew, only a swipe to the right removes an exercise', async ({ page }) => {
  const titles = page.getByTestId('editor-item-title');
  await openQuickWorkout(page, ['Shoulder roll', 'Side neck stretch']);
  await setDeviceLanguage(page, 'he');
  await startDrag(titles.first(), { x: -160, y: 0 });
  await page.mouse.up();
  await startDrag(titles.last(), { x: 160, y: 0 });
  await page.mouse.up();
  await expect(titles).toHaveText([HEBREW.exercises.shoulderRoll.title]);
});
