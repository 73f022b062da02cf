import { completeTodayWorkout, getButton, openApp, runDevAction } from './support/app';
import { expect, test } from './support/fixtures';

const EMPTY_MESSAGE = 'Complete a session to see progress';

async function openSampleProgress(page) {
  await openApp(page, '/progress');
  await runDevAction(page, 'Load sample history');
  await expect(page.getByTestId('sessions-chart')).toBeVisible();
}

async function scrollHistoryTo(page, locator) {
  await expect(async () => {
    await page.getByTestId('progress-list').evaluate((list) => (list.scrollTop += 600));
    expect(await locator.count()).toBeGreaterThan(0);
  }).toPass({ intervals: [150] });
}

async function tapWeekBucket(chart, index) {
  const plot = chart.getByRole('slider');
  const { width, height } = await plot.boundingBox();
  await plot.click({ position: { x: ((index + 0.5) * width) / 7, y: height / 2 } });
}

test('an empty app shows the empty message and no charts', async ({ page }) => {
  await openApp(page, '/progress');
  await expect(page.getByText(EMPTY_MESSAGE, { exact: true })).toBeVisible();
  await expect(page.getByTestId(/-chart$/)).toHaveCount(0);
});

test('a diary entry alone draws Progress', async ({ page }) => {
  await openApp(page, '/progress');
  for (const name of ['Diary', 'New entry', 'Save', 'Back']) await getButton(page, name).click();
  await expect(page.getByTestId('comfort-chart').locator('circle')).toBeVisible();
  await expect(page.getByText(EMPTY_MESSAGE)).toBeHidden();
});

test('a finished session appears in the totals and the history', async ({ page }) => {
  await openApp(page, '/progress');
  await getButton(page, 'Go to Today').click();
  await page.getByTestId('today-recommended').click();
  await completeTodayWorkout(page);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByTestId('progress-sessions')).toHaveText('1Sessions');
  await expect(page.getByTestId('progress-best-streak')).toHaveText('1Best streak');
  await expect(page.getByTestId('history-row')).toContainText('Gentle Start · Day 1');
});

test('a tap on a chart shows the values of that day', async ({ page }) => {
  await openSampleProgress(page);
  const chart = page.getByTestId('comfort-chart');
  await tapWeekBucket(chart, 0);
  await expect(chart).toContainText(/Friday,? 1 JanuaryComfort 7\.0Stiffness 3\.0/);
  await tapWeekBucket(chart, 2);
  await expect(chart.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    /3 January · No entry$/,
  );
});

test('each range has its own summary for screen readers', async ({ page }) => {
  await openSampleProgress(page);
  for (const [range, expected] of [
    ['7 days', 'from 1 January 2027 to 7 January 2027: 5.'],
    ['30 days', 'from 9 December 2026 to 7 January 2027: 25.'],
    ['12 months', 'from 1 February 2026 to 7 January 2027: 172.'],
  ]) {
    await page.getByRole('radio', { name: range }).click();
    await expect(page.getByRole('slider', { name: expected })).toBeVisible();
  }
});

test('scrolling loads older pages and unmounts distant rows', async ({ page }) => {
  await openSampleProgress(page);
  await scrollHistoryTo(page, page.getByRole('heading', { name: '20 October 2026' }));
  await expect(page.getByRole('heading', { name: '20 December 2026' })).toHaveCount(0);
});

test('a partial session opens with the outcome of each exercise', async ({ page }) => {
  await openSampleProgress(page);
  const partialRow = page.getByTestId('history-row').filter({ hasText: 'Partial' }).first();
  await scrollHistoryTo(page, partialRow);
  await partialRow.click();
  await expect(page).toHaveURL(/\/history\//);
  await expect(page.getByTestId('history-step')).toContainText([
    /Finished · \d+ s/,
    /Finished · \d+ s/,
    /Not finished/,
  ]);
});
