import { getButton, openApp, openDevPanel } from './support/app';
import { expect, test } from './support/fixtures';
import { LANGUAGE_NAMES, LANGUAGES, readMessages } from './support/languages';

test('a new app language applies at once to the screen, reminders and widget', async ({ page }) => {
  const { common, kit, reminder, settings } = readMessages('ar');
  await openApp(page, '/settings');
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await getButton(page, /^App language/).click();
  await page.getByRole('radio', { name: LANGUAGE_NAMES.ar }).click();

  await expect(page.getByRole('heading')).toHaveText(settings.interfaceLanguage);
  const backButtonBox = await getButton(page, kit.back).boundingBox();
  expect(backButtonBox.x).toBeGreaterThan(page.viewportSize().width / 2);
  await openDevPanel(page);
  await expect(page.getByTestId('reminder-trigger')).toContainText(
    Array(7).fill(reminder.notificationTitle),
  );
  await expect(page.getByTestId('dev-widget')).toContainText(common.chooseProgram);
});

test.describe('the release export', () => {
  test.use({ baseURL: process.env.RELEASE_URL, locale: 'de', voices: { tags: ['de', 'ja'] } });

  /** The minifier writes each character outside ASCII as an escape sequence. */
  function unescapeScript(source: string) {
    return source.replace(/\\u([\da-f]{4})|\\x([\da-f]{2})/gi, (_, long, short) =>
      String.fromCharCode(parseInt(long ?? short, 16)),
    );
  }

  test('fetches English and the languages in use, and no other', async ({ page }) => {
    const { settings } = readMessages('de');
    const scripts = [];
    page.on('response', (response) => {
      if (response.request().resourceType() === 'script') scripts.push(response.text());
    });
    await openApp(page, '/settings/voice-language');
    await page.getByRole('radio', { name: LANGUAGE_NAMES.ja }).click();
    await getButton(page, settings.playSample).click();
    await page.waitForFunction(() => window.spokenUtterances.length > 0);

    const source = unescapeScript((await Promise.all(scripts)).join(''));
    expect(
      LANGUAGES.filter((language) => source.includes(readMessages(language).settings.sample)),
    ).toEqual(['en', 'de', 'ja']);
  });
});
