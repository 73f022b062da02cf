import { getButton, openApp, playToEnd } from './support/app';
import { expect, test } from './support/fixtures';

/** Runs in the page. A text field shows focus with its border. */
function describeFocus() {
  const element = document.activeElement;
  const { outlineStyle, outlineWidth, borderColor } = getComputedStyle(element);
  return {
    isHidden: !element.checkVisibility() || element.closest('[aria-hidden=true]') !== null,
    hasIndicator: element.matches('input:not([type=time]), textarea')
      ? borderColor !== 'rgba(0, 0, 0, 0)'
      : element.matches('body, [type=time]') || (outlineStyle !== 'none' && outlineWidth !== '0px'),
  };
}

/** Presses Tab until `target` has focus, and checks each stop on the way. */
async function tabToElement(target) {
  const page = target.page();
  const maxTabCount = 40;
  await expect(target).toBeVisible();
  for (let tabCount = 0; tabCount < maxTabCount; tabCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
    expect(await page.evaluate(describeFocus)).toEqual({ isHidden: false, hasIndicator: true });
  }
  await expect(target).toBeFocused();
}

async function pressKeyOn(target, key = 'Enter') {
  await tabToElement(target);
  await target.page().keyboard.press(key);
}

async function typeIntoField(page, name: string, text: string) {
  await tabToElement(page.getByRole('textbox', { name }));
  await page.keyboard.type(text);
}

test('the keyboard alone finishes onboarding', async ({ page }) => {
  await page.goto('/');
  await pressKeyOn(page.getByRole('checkbox'), 'Space');
  await pressKeyOn(getButton(page, 'Continue'));
  await pressKeyOn(page.getByRole('radio', { name: 'Dansk' }));
  await expect(page.getByRole('radio', { name: 'Dansk' })).toBeChecked();
  await pressKeyOn(getButton(page, 'Continue'));
  await pressKeyOn(page.getByRole('checkbox', { name: 'Sunday' }), 'Space');
  await pressKeyOn(getButton(page, 'Continue'));
  await expect(page.getByTestId('today-recommended')).toBeVisible();
});

test('the keyboard alone finishes a session', async ({ page }) => {
  await openApp(page);
  await pressKeyOn(page.getByTestId('today-recommended'));
  await pressKeyOn(page.getByTestId('today-start'));
  await pressKeyOn(getButton(page, 'Stop'));
  await pressKeyOn(getButton(page, 'Keep going'));
  await playToEnd(page);
  await pressKeyOn(page.getByRole('radio', { name: 'Just right' }), 'Space');
  await pressKeyOn(page.getByRole('slider'), 'ArrowRight');
  await pressKeyOn(getButton(page, 'Done'));
  await expect(page.getByTestId('today-streak')).toHaveText('1');
});

test('the keyboard alone saves a diary entry', async ({ page }) => {
  await openApp(page);
  await pressKeyOn(page.getByRole('tab', { name: 'Progress' }));
  await pressKeyOn(getButton(page, 'Diary'));
  await pressKeyOn(getButton(page, 'New entry'));
  await pressKeyOn(page.getByRole('slider', { name: 'Comfort' }), 'ArrowRight');
  await pressKeyOn(page.getByRole('radio', { name: 'Yes' }), 'Space');
  await typeIntoField(page, 'Systolic', '120');
  await typeIntoField(page, 'Diastolic', '80');
  await typeIntoField(page, 'Note', 'Better');
  await pressKeyOn(getButton(page, 'Save'));
  await expect(
    getButton(page, /Comfort 6 Headache Yes Blood pressure 120.80 Better/),
  ).toBeVisible();
});

test('focus moves to a new screen, and returns to the control that opened it', async ({ page }) => {
  await openApp(page);
  await pressKeyOn(getButton(page, 'Settings'));
  await expect(page.getByRole('main')).toBeFocused();
  await pressKeyOn(getButton(page, 'Back'));
  await expect(getButton(page, 'Settings')).toBeFocused();
});

test('Escape closes a sheet, and returns focus to the control that opened it', async ({ page }) => {
  await openApp(page, '/settings');
  await pressKeyOn(getButton(page, 'Delete all data'));
  await tabToElement(page.getByRole('textbox'));
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Delete all data')).toBeFocused();
});
